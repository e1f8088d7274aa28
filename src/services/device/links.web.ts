/** Loading the page must spend nothing: mail scanners load it too. */
export const asksBeforeSignIn: boolean = true;

export function watchLinks(onLink: (url: string) => void): () => void {
  const take = () => {
    const { pathname, href } = window.location;
    if (!/^\/link\/?$/.test(pathname)) return;
    window.history.replaceState(null, '', '/');
    onLink(href);
  };
  take();
  return () => undefined;
}
