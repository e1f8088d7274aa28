import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Layer, LayerObject } from '../../../domain';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { space } from '../../theme';
import { Loading, SearchBox, Sheet } from '../ui';
import { ObjectResults } from './ObjectResults';

interface Props {
  title: string;
  layers: readonly Layer[];
  onPick: (object: LayerObject) => void;
  onClose: () => void;
}

/** Searches the attributes of the objects on this device. Mount it only while it is open. */
export function ObjectPicker({ title, layers, onPick, onClose }: Props) {
  const pick = useCallback(
    (object: LayerObject) => {
      onPick(object);
      onClose();
    },
    [onPick, onClose],
  );
  return (
    <Sheet visible title={title} scroll={false} onClose={onClose}>
      <Search layers={layers} onPick={pick} />
    </Sheet>
  );
}

function Search({ layers, onPick }: Pick<Props, 'layers' | 'onPick'>) {
  const [query, setQuery] = useState('');
  const result = useObjectSearch(query, layers);
  const only = result?.query === query && result.total === 1 ? result.objects[0] : undefined;
  return (
    <>
      <SearchBox
        autoFocus
        label="Search objects"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => only && onPick(only)}
        style={styles.search}
      />
      {result ? <ObjectResults {...result} onPick={onPick} /> : <Loading label="Searching…" />}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.md, marginBottom: space.sm } });
