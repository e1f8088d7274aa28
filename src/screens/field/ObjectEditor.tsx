export function ObjectEditor() {
  return null;
}
