import { useCallback, useEffect, useState } from 'react';
import { LAND_STYLE } from '../../domain/mapStyle';
import { probeStyle, rememberFromMapbox, styleUrl, wasFromMapbox } from '../services/map/baseMap';

const PATIENCE_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 60_000;

type Phase = 'loading' | 'loaded' | 'failed';

function useFromMapbox(phase: Phase): boolean {
  const [fromMapbox, setFromMapbox] = useState(false);
  useEffect(() => {
    if (phase !== 'loaded') return;
    let current = true;
    async function learn() {
      if ((await wasFromMapbox()) && current) setFromMapbox(true);
      const style = await probeStyle();
      if (!style || !current) return;
      setFromMapbox(style.fromMapbox);
      await rememberFromMapbox(style.fromMapbox);
    }
    learn().catch((error: unknown) => console.warn('The map credits could not be stored.', error));
    return () => void (current = false);
  }, [phase]);
  return fromMapbox && phase === 'loaded';
}

/** The server's map style, or plain land while that cannot be had: a map with no style draws no pins. */
export function useBaseStyle() {
  const [{ phase, tries }, setState] = useState({ phase: 'loading' as Phase, tries: 0 });
  const settle = useCallback(
    (to: Phase) => setState((now) => (now.phase === 'loading' ? { ...now, phase: to } : now)),
    [],
  );
  const onLoaded = useCallback(() => settle('loaded'), [settle]);
  const onFailed = useCallback(() => settle('failed'), [settle]);

  useEffect(() => {
    if (phase === 'loaded') return;
    let current = true;
    async function retry() {
      const style = await probeStyle();
      if (current) setState({ phase: style ? 'loading' : 'failed', tries: tries + 1 });
    }
    const timer =
      phase === 'loading'
        ? setTimeout(onFailed, PATIENCE_MS * (tries > 0 ? 3 : 1))
        : setTimeout(retry, Math.min(FIRST_RETRY_MS * 2 ** tries, LONGEST_RETRY_MS));
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [phase, tries, onFailed]);

  const failed = phase === 'failed';
  return {
    style: failed ? LAND_STYLE : styleUrl(),
    failed,
    fromMapbox: useFromMapbox(phase),
    onLoaded,
    onFailed,
  };
}
