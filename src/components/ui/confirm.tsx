import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Shows the confirming button in red, and the safe one as the main button. */
  destructive?: boolean;
}

interface State {
  question: (Question & { resolve: (confirmed: boolean) => void }) | null;
  /** Mounted hosts, oldest first. The newest is in the topmost dialog, and shows the question. */
  hosts: string[];
}

const useQuestion = create<State>(() => ({ question: null, hosts: [] }));

function answer(confirmed: boolean) {
  useQuestion.getState().question?.resolve(confirmed);
  useQuestion.setState({ question: null });
}

export const dismissQuestion = (): void => answer(false);

/** True only if the user presses the confirming button. A newer question cancels an open one. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

/** Mount once at the root, inside the safe area provider. */
export function ConfirmHost() {
  const id = useId();
  const question = useQuestion((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useQuestion.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      useQuestion.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
      if (useQuestion.getState().hosts.length === 0) answer(false);
    };
  }, [id]);

  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <Overlay
      title={title}
      onClose={() => answer(false)}
      testID="confirm"
      actions={
        <>
          <Button
            grow
            label={cancelLabel}
            variant={destructive ? 'primary' : 'secondary'}
            onPress={() => answer(false)}
          />
          <Button
            grow
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
    </Overlay>
  );
}
