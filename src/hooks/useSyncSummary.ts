import { isNotice } from '../services/sync';
import { formatCount } from '../utils/format';
import { useSyncStatus } from './workspace';

/** Where the user's work stands, for the banner and the sync card. */
export function useSyncSummary() {
  const offline = useSyncStatus((status) => status.offline);
  const pending = useSyncStatus((status) => status.pending);
  const storageFull = useSyncStatus((status) => status.storageFull);
  const notices = useSyncStatus((status) => status.entries.filter(isNotice).length);
  const problem = useSyncStatus((status) => status.pullProblem);
  return {
    offline,
    storageFull,
    problem,
    pending,
    pendingText: pending > 0 ? formatCount(pending, 'pending upload') : null,
    noticeText: notices > 0 ? `${formatCount(notices, 'item')} to review` : null,
  };
}
