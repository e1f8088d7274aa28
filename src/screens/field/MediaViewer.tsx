export function MediaViewer() {
  return null;
}
