import { useCallback, useEffect, useState } from 'react';
import { LAND_STYLE } from '../../domain/mapStyle';
import { serverUrl } from '../services/device/serverUrl';

const PATIENCE_MS = 4000;
const RETRY_MS = 20_000;

/** The server's map style, or plain land while that cannot be had: a map with no style draws no pins. */
export function useBaseStyle() {
  const url = `${serverUrl()}/map/style.json`;
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const onLoaded = useCallback(() => setState((now) => (now === 'loading' ? 'loaded' : now)), []);
  const onFailed = useCallback(() => setState((now) => (now === 'loading' ? 'failed' : now)), []);

  useEffect(() => {
    if (state === 'loaded') return;
    if (state === 'loading') {
      const timer = setTimeout(onFailed, PATIENCE_MS);
      return () => clearTimeout(timer);
    }
    const timer = setInterval(async () => {
      const reply = await fetch(url).catch(() => null);
      if (reply?.ok) setState((now) => (now === 'failed' ? 'loading' : now));
    }, RETRY_MS);
    return () => clearInterval(timer);
  }, [state, url, onFailed]);

  return { style: state === 'failed' ? LAND_STYLE : url, onLoaded, onFailed };
}
