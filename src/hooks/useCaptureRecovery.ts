import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm, toast } from '../components/ui';
import { messageOf } from '../services/api';
import { recoverCaptures, type Recovery } from '../services/media/capture';
import { useEngine } from './workspace';

/** Saves the photo or video that was being taken when the system ended the app, or says that it is lost. */
export function useCaptureRecovery(): void {
  const engine = useEngine();
  const navigation = useNavigation();
  useEffect(() => {
    async function tell({ taskId, type, problem }: Recovery) {
      const task = engine.records.get('task', taskId)?.title;
      const openTask = () => navigation.navigate('TaskDetail', { taskId });
      if (!problem)
        return toast({ kind: 'success', title: `Your ${type} was saved`, detail: task, onPress: openTask });
      // A notice that fades could be missed, and the worker may be about to leave the site.
      const title = `Your ${type}${task ? ` for “${task}”` : ''} was not saved`;
      if (await confirm({ title, message: problem, confirmLabel: 'Open task', cancelLabel: 'Later' }))
        openTask();
    }
    recoverCaptures(engine)
      .then(async (recoveries) => {
        for (const recovery of recoveries) await tell(recovery);
      })
      .catch((error: unknown) =>
        toast({ kind: 'error', title: 'Could not look for unsaved photos', detail: messageOf(error) }),
      );
  }, [engine, navigation]);
}
