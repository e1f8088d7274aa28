import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { FieldValue, Task } from '../../domain';
import { toast } from '../components/ui';
import { typingOf, type DraftField } from '../services/typing';
import { useUnloadGuard } from './useUnloadGuard';
import { useEngine, useSyncStatus } from './workspace';

const TYPING_PAUSE_MS = 2_000;

export type FieldDrafts = ReturnType<typeof useFieldDrafts>;

/** A task's fields with what is being typed into them. Values are committed after a pause and on leaving. */
export function useFieldDrafts(task: Task) {
  const typing = typingOf(useEngine());
  const drafts = useSyncExternalStore(
    useCallback((listener) => typing.changed.listen(listener), [typing]),
    () => typing.drafts,
  );
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Whether all of this task's values are in the outbox. */
  const commit = useCallback(async () => {
    clearTimeout(timer.current);
    await typing.commit();
    return !typing.draftsOf(task.id).some(({ failure }) => failure);
  }, [typing, task.id]);
  useEffect(() => () => void commit(), [commit]);

  const own = [...drafts.values()].filter(({ taskId }) => taskId === task.id);
  const fields = task.fields.map(({ defId, value }): DraftField => {
    const { edit, unread, failure } = own.find((draft) => draft.defId === defId) ?? {};
    return { defId, value: edit ? edit.value : value, unread, failure };
  });

  return {
    fields,
    commit,
    setValue(defId: string, value: FieldValue) {
      typing.setValue(task, defId, value);
      clearTimeout(timer.current);
      timer.current = setTimeout(commit, TYPING_PAUSE_MS);
    },
    setUnread: (defId: string, text: string | undefined) => typing.setUnread(task.id, defId, text),
  };
}

/** Commits what a killed app left typed, and what is typed when the app leaves the screen. */
export function useDraftRecovery(): void {
  const typing = typingOf(useEngine());
  const loaded = useSyncStatus((status) => status.loaded === 'all');
  useUnloadGuard(() => typing.storing);

  useEffect(() => {
    if (loaded) void typing.commit();
  }, [typing, loaded]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void typing.commit());
    const stop = typing.failed.listen((detail) =>
      toast({ kind: 'error', title: 'A field was not saved', detail }),
    );
    return () => {
      subscription.remove();
      stop();
    };
  }, [typing]);
}
