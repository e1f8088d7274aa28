import { changesBetween, type ChangesOf, type Task } from '../../domain';
import { endOfDay, toDayString } from '../utils/dates';

export type TaskForm = Pick<
  Task,
  'title' | 'description' | 'priority' | 'location' | 'serviceObjectId' | 'fields'
> & { address: string; assigneeId: string | null; dueDay: string; dueTime: string };

const TIME = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

/** Empty for the end of the day. */
function timeOf(dueAt: string): string {
  const due = new Date(dueAt);
  return due.getTime() === endOfDay(toDayString(due)).getTime() ? '' : due.toTimeString().slice(0, 5);
}

function dueAtOf({ dueDay, dueTime }: TaskForm): string {
  const due = endOfDay(dueDay);
  const time = TIME.exec(dueTime.trim());
  if (time) due.setHours(Number(time[1]), Number(time[2]), 0, 0);
  return due.toISOString();
}

export const formOf = (task: Task | undefined): TaskForm => ({
  title: task?.title ?? '',
  description: task?.description ?? '',
  address: task?.address ?? '',
  assigneeId: task?.assigneeId ?? null,
  priority: task?.priority ?? 'normal',
  dueDay: toDayString(task?.dueAt),
  dueTime: task ? timeOf(task.dueAt) : '',
  location: task?.location ?? null,
  serviceObjectId: task?.serviceObjectId ?? null,
  fields: task?.fields ?? [],
});

export const formProblems = ({ title, assigneeId, dueTime }: TaskForm) => ({
  title: title.trim() ? null : 'Give the task a title.',
  assigneeId: assigneeId ? null : 'Choose who does the task.',
  dueTime: !dueTime.trim() || TIME.test(dueTime.trim()) ? null : 'Enter a 24-hour time, such as 14:30.',
});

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
