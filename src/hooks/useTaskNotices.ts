import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { MESSAGES } from '../../domain';
import { toast } from '../components/ui';
import { localNotifier } from '../services/notifier';
import { isNotice, targetOf, type Entry } from '../services/sync';
import { formatCount } from '../utils/format';
import { useShowTasks } from './useShowTasks';
import { useEngine } from './workspace';

function wordsFor(entry: Entry) {
  if (entry.state !== 'overridden')
    return { kind: 'error', title: `Not sent: ${entry.subject}`, detail: entry.problem } as const;
  return {
    kind: 'warning',
    title: targetOf(entry).kind === 'task' ? MESSAGES.taskChanged : 'Object changed by someone else',
    detail: `${entry.subject}. Tap to see what you entered.`,
  } as const;
}

/** Raises a notice for a new task, and for work that the server overrode or refused. */
export function useTaskNotices(): void {
  const engine = useEngine();
  const navigation = useNavigation();
  const showTasks = useShowTasks();

  useEffect(
    () =>
      localNotifier(engine).onTaskAssigned((tasks) => {
        const only = tasks.length === 1 ? tasks[0] : undefined;
        toast({
          title: only ? `New task: ${only.title}` : formatCount(tasks.length, 'new task'),
          onPress: only ? () => navigation.navigate('TaskDetail', { taskId: only.id }) : showTasks,
        });
      }),
    [engine, navigation, showTasks],
  );

  useEffect(
    () =>
      engine.answered.listen((entry) => {
        if (isNotice(entry)) toast({ ...wordsFor(entry), onPress: () => navigation.navigate('Uploads') });
      }),
    [engine, navigation],
  );
}
