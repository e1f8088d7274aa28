import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isDeleted, isSysAdmin, type ChildKind, type Kind, type RecordOf, type User } from '../../domain';
import type { Api } from '../services/api';
import type { Records, SyncEngine, SyncStatus } from '../services/sync';
import { useWorkingOrgStore } from '../store/workingOrg';
import { useCurrentWorkspace } from '../store/workspace';

export const useEngine = (): SyncEngine => useCurrentWorkspace().workspace.engine;

export const useApi = (): Api => useCurrentWorkspace().workspace.api;

/** `pick` must return something stable, not a new object or array. */
export function useSyncStatus<Value>(pick: (status: SyncStatus) => Value): Value {
  return useStore(useCurrentWorkspace().store, ({ status }) => pick(status));
}

/** Whether stored records are still being read, or the first sync is under way. */
export const useArriving = (): boolean =>
  useSyncStatus(
    ({ loaded, syncedAt, offline, pullProblem }) =>
      loaded !== 'all' || (syncedAt === null && !offline && !pullProblem),
  );

/** `pick` must return something stable: a record, a list from `records`, or a plain value. */
export function useRecords<Value>(pick: (records: Records) => Value): Value {
  return useStore(useCurrentWorkspace().store, ({ records }) => pick(records));
}

/** Also finds a deleted record, which has `deleted: true`. */
export const useRecord = <K extends Kind>(kind: K, id: string | null | undefined): RecordOf[K] | undefined =>
  useRecords((records) => records.get(kind, id));

/** The signed-in user, with their own unsent changes. */
export function useMe(): User {
  // Every pull describes the user anew, and an equal description must redraw nothing.
  return useStore(
    useCurrentWorkspace().store,
    useShallow(({ status: { user }, records }) => ({
      ...user,
      trackingEnabled: records.get('user', user.id)?.trackingEnabled ?? user.trackingEnabled,
    })),
  );
}

/** The organization being worked in. New records must carry it. */
export function useOrgId(): string {
  const user = useMe();
  const chosenId = useWorkingOrgStore((state) => state.orgId);
  const chosen = useRecord('organization', chosenId);
  return isSysAdmin(user) && chosen && !chosen.deleted ? chosen.id : user.orgId;
}

/** The working organization's records that are not deleted; or every organization. */
export function useList<K extends Exclude<Kind, ChildKind | 'position'>>(kind: K): readonly RecordOf[K][] {
  const all = useRecords((records) => records.all(kind));
  const orgId = useOrgId();
  return useMemo(
    () => all.filter((record) => !isDeleted(record) && (!('orgId' in record) || record.orgId === orgId)),
    [all, orgId],
  );
}

/** A task's media or events, or a layer's objects that are not deleted. In no set order. */
export function useChildren<K extends ChildKind>(kind: K, parentId: string): readonly RecordOf[K][] {
  const all = useRecords((records) => records.childrenOf(kind, parentId));
  return useMemo(() => all.filter((record) => !isDeleted(record)), [all]);
}
