import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Records, SyncStatus } from '../services/sync';
import type { Workspace } from '../services/workspace';
import { loadWorkingOrg } from './workingOrg';

export interface SyncState {
  status: SyncStatus;
  records: Records;
}

const Current = createContext<{ workspace: Workspace; store: StoreApi<SyncState> } | null>(null);

/** Gives signed-in screens one sign-in's engine, and a store that mirrors it. */
export function WorkspaceProvider({ workspace, children }: { workspace: Workspace; children: ReactNode }) {
  const value = useMemo(() => {
    const { status, records } = workspace.engine;
    return { workspace, store: createStore<SyncState>(() => ({ status, records })) };
  }, [workspace]);

  useEffect(() => {
    const { engine } = value.workspace;
    const mirror = () => value.store.setState({ status: engine.status });
    mirror();
    void loadWorkingOrg();
    return engine.changed.listen(mirror);
  }, [value]);

  return <Current value={value}>{children}</Current>;
}

export function useCurrentWorkspace() {
  const current = useContext(Current);
  if (!current) throw new Error('Only signed-in screens have a workspace.');
  return current;
}
