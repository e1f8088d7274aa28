export type { EnginePorts, SyncStatus } from './context';
export { SyncEngine } from './engine';
export * from './entries';
export * from './ports';
export type { Records } from './records';
export { NotSaved } from './writes';
