import type { Peers } from '../sync';

/** A phone runs one copy of the app. */
export const connectPeers = (): Peers | undefined => undefined;
