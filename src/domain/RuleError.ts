/** A refused operation. `message` is for developers; `userMessage` is shown in the app. */
export class RuleError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'RuleError';
    this.userMessage = userMessage;
  }
}

/** Returns the `userMessage` of a RuleError, or `fallbackMessage` for any other error. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof RuleError ? error.userMessage : fallbackMessage;
}
