import { type ReactNode, useMemo, useRef, useState } from 'react';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { type Prompt, PromptContext, type Prompter } from './promptContext';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

interface PromptProviderProps {
  children: ReactNode;
}

interface OpenPrompt extends Omit<Prompt<string>, 'choices'> {
  promptId: number;
  buttons: (Prompt<string>['choices'][number] & { onPress: () => void })[];
  onCancel: () => void;
}

/** Hosts sheets, and shows the prompts of usePrompt one at a time, in the order that they were asked. */
export function PromptProvider({ children }: PromptProviderProps) {
  const [promptQueue, setPromptQueue] = useState<OpenPrompt[]>([]);
  const nextPromptIdRef = useRef(0);

  const prompter = useMemo<Prompter>(() => {
    const askChoice: Prompter['askChoice'] = ({ choices, ...prompt }) =>
      new Promise((resolve) => {
        const promptId = nextPromptIdRef.current++;
        const answerPrompt: typeof resolve = (value) => {
          setPromptQueue((queue) => queue.filter((queuedPrompt) => queuedPrompt.promptId !== promptId));
          resolve(value);
        };
        const buttons = choices.map((choice) => ({ ...choice, onPress: () => answerPrompt(choice.value) }));
        setPromptQueue((queue) => [
          ...queue,
          { ...prompt, promptId, buttons, onCancel: () => answerPrompt(null) },
        ]);
      });

    const askConfirmation: Prompter['askConfirmation'] = async ({
      confirmLabel,
      isDestructive,
      ...prompt
    }) => {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await askChoice({ ...prompt, choices: [{ value: 'confirm', label: confirmLabel, variant }] })) !==
        null
      );
    };

    return { askChoice, askConfirmation };
  }, []);

  const [prompt] = promptQueue;
  return (
    <PromptContext value={prompter}>
      <SheetHost>
        {children}
        {prompt && (
          <Sheet
            key={prompt.promptId}
            title={prompt.title}
            onClose={prompt.onCancel}
            footer={
              <>
                {prompt.buttons.map(({ value, label, variant, onPress }) => (
                  <Button key={value} label={label} variant={variant} onPress={onPress} />
                ))}
                <Button label={prompt.cancelLabel ?? 'Cancel'} variant="plain" onPress={prompt.onCancel} />
              </>
            }
          >
            {prompt.message ? <AppText color="secondaryText">{prompt.message}</AppText> : null}
          </Sheet>
        )}
      </SheetHost>
    </PromptContext>
  );
}
