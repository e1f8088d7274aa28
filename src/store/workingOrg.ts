import { create } from 'zustand';
import { deviceStorage } from '../services/device/storage';

const KEY = 'workingOrg';

/** The organization that a System Administrator chose to work in; null means their own. */
export const useWorkingOrgStore = create<{ orgId: string | null }>(() => ({ orgId: null }));

export async function loadWorkingOrg(): Promise<void> {
  const [orgId = null] = await deviceStorage.getMany([KEY]).catch(() => []);
  useWorkingOrgStore.setState({ orgId });
}

export async function chooseWorkingOrg(orgId: string): Promise<void> {
  await deviceStorage.set(KEY, orgId);
  useWorkingOrgStore.setState({ orgId });
}
