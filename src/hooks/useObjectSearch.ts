import { useEffect, useState } from 'react';
import type { Layer } from '../../domain';
import { searchObjects, type SearchResult } from '../services/map/objectSearch';
import { useLayerObjects } from './useLayerObjects';
import { useEngine } from './workspace';

/** Short enough that a key press never waits for the search. */
const SLICE_MS = 12;

/** The result for `query`, or the one before it until that is found. Null before the first. */
export function useObjectSearch(query: string, layers: readonly Layer[]) {
  const { records } = useEngine();
  const lists = useLayerObjects(layers);
  const [result, setResult] = useState<(SearchResult & { query: string }) | null>(null);

  useEffect(() => {
    const search = searchObjects(query, layers, records);
    function advance() {
      const until = performance.now() + SLICE_MS;
      let step = search.next();
      while (!step.done && performance.now() < until) step = search.next();
      if (step.done) setResult({ ...step.value, query });
      else timer = setTimeout(advance);
    }
    let timer = setTimeout(advance);
    return () => clearTimeout(timer);
  }, [query, layers, lists, records]);

  return result;
}
