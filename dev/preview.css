/* A phone draws no focus ring around a text input; the app's fields draw their own border. */
input,
textarea {
  outline: none;
}

/*
 * On a phone, measureLayout ignores scrolling, and the drag list relies on that. react-native-web subtracts
 * the scroll offset of every offset parent, so the list must not be one.
 */
[data-testid='line-item-list'] {
  position: static !important;
  transform: none !important;
}

/* A browser would scroll the clipping container of a sheet to a field that is focused while the sheet slides in. */
[role='dialog'] > div {
  overflow: clip !important;
}
