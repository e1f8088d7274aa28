/** Hears another tab sign in or out. The token is all that the app keeps in localStorage. */
export function watchTokenChanges(onChange: () => void): () => void {
  const listener = ({ key }: StorageEvent) => {
    if (key === null || key.endsWith('token')) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
