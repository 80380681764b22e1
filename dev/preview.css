/* A phone draws no focus ring around a text input; the app's fields draw their own border. */
input,
textarea {
  outline: none;
}
