import type { Task } from '../../domain';
import { formatDateTime, formatDay, formatNearDay, formatTime, isEndOfDay } from '../utils/dates';
import { formatCoordinates } from '../utils/format';
import type { Records, SyncStatus } from './sync';
import { objectText } from './valueText';

/** A task that is due at the end of a day has no time worth showing. */
export const dueText = (dueAt: string): string =>
  isEndOfDay(dueAt) ? formatDay(dueAt) : formatDateTime(dueAt);

/** "today, 9:30 AM", "Jan 4, 2:30 PM". */
export const nearTime = (at: string, today: string): string =>
  `${formatNearDay(at, today)}, ${formatTime(at)}`;

/** "today", "tomorrow, 9:30 AM". */
export const nearDueText = (dueAt: string, today: string): string =>
  isEndOfDay(dueAt) ? formatNearDay(dueAt, today) : nearTime(dueAt, today);

/** Where a task is: its address, else its Service Object's name, else its coordinates. */
export function placeText(task: Task, records: Records): string | null {
  if (task.address) return task.address;
  const object = records.get('object', task.serviceObjectId);
  if (object && !(object.deleted && task.location)) return objectText(object.id, records);
  return task.location && formatCoordinates(task.location);
}

/** What to add to "saved" when the office cannot know yet. */
export const savedHint = ({ offline, pullProblem }: SyncStatus): string | undefined =>
  offline || pullProblem ? 'Saved on this device. It is sent when the connection is back.' : undefined;
