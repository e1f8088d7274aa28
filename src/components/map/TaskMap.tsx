import type { Task } from '../../../domain';
export function TaskMap(_props: { tasks: readonly Task[] }) {
  return null;
}
