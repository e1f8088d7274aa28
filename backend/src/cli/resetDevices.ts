import { forgetEpochs } from '../db/installation';
import { withInstallation } from './dataFolder';
import type { DataOptions } from './options';

export function resetDevices(options: DataOptions): Promise<void> {
  return withInstallation(options, async ({ db }) => {
    await forgetEpochs(db);
    console.log('Every device will download its data again at its next sync, and keep its own work.');
  });
}
