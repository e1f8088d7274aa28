export function OfflineAreas() {
  return null;
}
