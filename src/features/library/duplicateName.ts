import type { UseFormSetError } from 'react-hook-form';

import { DuplicateNameError } from '@/database/validation';

/** Returns a `handleError` for useWrite that shows a DuplicateNameError beside the form's `name` field. */
export function createDuplicateNameHandler(setError: UseFormSetError<{ name: string }>) {
  return (error: unknown): boolean => {
    const isDuplicateName = error instanceof DuplicateNameError;
    if (isDuplicateName) {
      setError('name', { message: error.userMessage }, { shouldFocus: true });
    }
    return isDuplicateName;
  };
}
