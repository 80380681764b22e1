import { createContext, useContext } from 'react';

import type { ButtonVariant } from '../Button';

export interface Prompt<Value extends string> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface Confirmation extends Omit<Prompt<string>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Prompter {
  /** Resolves with the chosen value, or null if the prompt is cancelled or dismissed. */
  askChoice<Value extends string>(prompt: Prompt<Value>): Promise<Value | null>;
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const PromptContext = createContext<Prompter | null>(null);

export function usePrompt(): Prompter {
  const prompter = useContext(PromptContext);
  if (!prompter) {
    throw new Error('usePrompt was called outside PromptProvider');
  }
  return prompter;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { askConfirmation } = usePrompt();
  return () =>
    askConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
