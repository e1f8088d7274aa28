import { isPersonalLink } from '../../../domain';

/** Loading the page must spend nothing: mail scanners load it too. */
export const asksBeforeSignIn: boolean = true;

/** Takes a link's code, or the last person's page, out of the address bar. */
export function clearAddress(): void {
  window.history.replaceState(null, '', '/');
  document.title = 'Field Survey';
}

/** In a browser each link loads the page anew, so there is nothing to stop. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const { href } = window.location;
  if (isPersonalLink(href)) {
    clearAddress();
    onLink(href);
  }
  return () => undefined;
}
