import type { Task } from '../../../domain';
export function MediaSection(_props: { task: Task }) {
  return null;
}
