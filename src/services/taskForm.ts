import { changesBetween, type ChangesOf, type Task } from '../../domain';
import { endOfDay, isEndOfDay, toDayString } from '../utils/dates';

export type TaskForm = Pick<
  Task,
  'title' | 'description' | 'priority' | 'location' | 'serviceObjectId' | 'fields'
> & { address: string; assigneeId: string | null; dueDay: string; dueTime: string };

const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i;

/** "14:30", "14.30", "1430", "14" or "2:30 pm", as hours and minutes. */
function readTime(typed: string): [hours: number, minutes: number] | undefined {
  const [, digits, minutes = 0, half] = TIME.exec(typed.trim()) ?? [];
  const hours = Number(digits);
  if (!(half ? hours >= 1 && hours <= 12 : hours <= 23)) return undefined;
  return [half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours, Number(minutes)];
}

/** The end of the chosen day on this device, unless a time is set. */
export function dueAtOf({ dueDay, dueTime }: TaskForm): string {
  const due = endOfDay(dueDay);
  const time = readTime(dueTime);
  if (time) due.setHours(...time, 0, 0);
  return due.toISOString();
}

export const formOf = (task: Task | undefined): TaskForm => ({
  title: task?.title ?? '',
  description: task?.description ?? '',
  address: task?.address ?? '',
  assigneeId: task?.assigneeId ?? null,
  priority: task?.priority ?? 'normal',
  dueDay: toDayString(task?.dueAt),
  dueTime: !task || isEndOfDay(task.dueAt) ? '' : new Date(task.dueAt).toTimeString().slice(0, 5),
  location: task?.location ?? null,
  serviceObjectId: task?.serviceObjectId ?? null,
  fields: task?.fields ?? [],
});

/** In the order of the form. */
export const formProblems = ({ title, assigneeId, dueTime }: TaskForm) => ({
  title: title.trim() ? null : 'Give the task a title.',
  assigneeId: assigneeId ? null : 'Choose who does the task.',
  dueTime: !dueTime.trim() || readTime(dueTime) ? null : 'Enter a time, such as 14:30 or 2:30 pm.',
});

/** What saving with this assignee does to a task. */
export function assigneeHint(seen: Task, { assigneeId }: TaskForm): string | undefined {
  if (assigneeId !== seen.assigneeId) return 'The task starts again as new for this person.';
  if (seen.status === 'rejected')
    return 'This person rejected the task. Choose someone else to send it again.';
}

/** The task's values, from a form without problems. */
export function valuesOf(form: TaskForm) {
  const { dueDay: _day, dueTime: _time, ...values } = form;
  return {
    ...values,
    title: form.title.trim(),
    address: form.address.trim() || null,
    assigneeId: form.assigneeId ?? '',
    dueAt: dueAtOf(form),
  };
}

/** Only what the person changed, so that a save leaves others' edits alone. */
export const changesOf = (seen: Task, form: TaskForm): ChangesOf['task'] =>
  changesBetween<'task'>(valuesOf(formOf(seen)), valuesOf(form));
