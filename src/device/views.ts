/** Mounted while the user chooses a date: an inline calendar on iOS, a dialog on Android. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  accessibilityLabel: string;
  onChange(calendarDate: string): void;
  /** The dialog closed without a choice. */
  onDismiss(): void;
}

/** Fills its parent, and scales the width in the HTML's viewport meta tag to fit. Runs no script and loads no URL. */
export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
  /** True allows scrolling and zooming. False passes every touch to the parent. */
  isInteractive: boolean;
}
