import { isActive, type Task } from '../../../domain';
import { nearTime } from '../../services/taskText';
import { colors } from '../../theme';
import type { IconName } from '../ui';

/** A fact about a task that reads the same in the list and in its detail. */
export interface Mark {
  icon: IconName;
  label: string;
  color?: string;
}

export const OVERDUE: Mark = { icon: 'clock-alert-outline', label: 'Overdue', color: colors.error };
export const UNSENT: Mark = { icon: 'cloud-upload-outline', label: 'Waiting to send', color: colors.warning };

export const PRIORITY_MARKS: Partial<Record<Task['priority'], Mark>> = {
  high: { icon: 'arrow-up', label: 'High priority', color: colors.error },
  low: { icon: 'arrow-down', label: 'Low priority' },
};

export function deliveryMark(task: Task, today: string): Mark | undefined {
  if (task.deliveredAt) return { icon: 'check-all', label: `Delivered ${nearTime(task.deliveredAt, today)}` };
  if (isActive(task)) return { icon: 'cellphone-off', label: 'Not on the phone yet', color: colors.warning };
}
