/** On a phone only this app changes the token. */
export const watchTokenChanges =
  (_onChange: () => void): (() => void) =>
  () =>
    undefined;
