import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { FieldValue, Task } from '../../domain';
import { toast } from '../components/ui';
import { messageOf } from '../services/api';
import { useEngine } from './workspace';

const TYPING_PAUSE_MS = 500;

interface Draft {
  value: FieldValue;
  /** The task when typing began, so that a change that arrives meanwhile still counts as a conflict. */
  seen: Task;
}

/** Saves a task's field values as they are filled: after a pause, on leaving, and on `flush`. */
export function useFieldDrafts(task: Task) {
  const { writes } = useEngine();
  const unsaved = useRef(new Map<string, Draft>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [drafts, setDrafts] = useState<ReadonlyMap<string, Draft>>(new Map());
  const [failure, setFailure] = useState<string | null>(null);

  /** Whether everything is stored. A value that could not be stays on screen. */
  const flush = useCallback(async (): Promise<boolean> => {
    clearTimeout(timer.current);
    let problem: string | null = null;
    for (const [defId, draft] of [...unsaved.current]) {
      if (unsaved.current.get(defId) !== draft) continue;
      try {
        await writes.update('task', draft.seen, { fields: [{ defId, value: draft.value }] });
        if (unsaved.current.get(defId) === draft) unsaved.current.delete(defId);
      } catch (error) {
        problem = messageOf(error);
      }
    }
    setDrafts(new Map(unsaved.current));
    setFailure(problem);
    if (problem) toast({ kind: 'error', title: 'A field was not saved', detail: problem });
    return problem === null;
  }, [writes]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void flush());
    return () => {
      subscription.remove();
      void flush();
    };
  }, [flush]);

  function change(defId: string, value: FieldValue) {
    unsaved.current.set(defId, { value, seen: unsaved.current.get(defId)?.seen ?? task });
    setDrafts(new Map(unsaved.current));
    clearTimeout(timer.current);
    timer.current = setTimeout(() => void flush(), TYPING_PAUSE_MS);
  }

  const fields = task.fields.map((field) => {
    const draft = drafts.get(field.defId);
    return draft ? { defId: field.defId, value: draft.value } : field;
  });
  return { fields, change, flush, failure };
}
