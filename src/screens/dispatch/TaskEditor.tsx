export function TaskEditor() {
  return null;
}
