import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../components/ui';
import { useUnloadGuard } from './useUnloadGuard';

/** Asks before a form with unsaved input is left. Call the returned function to leave after saving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useUnloadGuard(() => unsaved && !saved.current);

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
