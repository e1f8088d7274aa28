export function MapFocus() {
  return null;
}
