export function TrackingSwitch() {
  return null;
}
