export function ServiceObjectRow(_props: { objectId: string; last?: boolean }) {
  return null;
}
