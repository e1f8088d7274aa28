export function TaskDetail() {
  return null;
}
