import * as Linking from 'expo-linking';
import { isPersonalLink } from '../../../domain';

/** In the app a link signs in at once. */
export const asksBeforeSignIn: boolean = false;

/** Hears the personal link that started the app, and later ones. Returns the way to stop. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const take = (url: string | null) => {
    if (!url || !isPersonalLink(url)) return;
    Linking.clearInitialURL();
    onLink(url);
  };
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  take(Linking.getLinkingURL());
  return () => subscription.remove();
}

/** Only a browser has an address bar. */
export function clearAddress(): void {}
