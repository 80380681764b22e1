import { RuleError } from '@/domain/RuleError';

type Outcome<Value> = { refusalMessage: null; value: Value } | { refusalMessage: string };

/** Returns the result of `operation`, or the user message of its RuleError. Other errors propagate. */
export function catchRefusal<Value>(operation: () => Value): Outcome<Value> {
  try {
    return { refusalMessage: null, value: operation() };
  } catch (error) {
    if (error instanceof RuleError) return { refusalMessage: error.userMessage };
    throw error;
  }
}
