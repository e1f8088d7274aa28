import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../../domain';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Icon, IconButton, Text, Touchable } from '../ui';
import { LocateButton } from './LocateButton';

interface Props {
  onSearch: () => void;
  onLayers: () => void;
  /** Absent while no work has a place. */
  onShowWork?: () => void;
  locate: () => Promise<LatLng | null>;
  onLocated: (place: LatLng) => void;
}

/** The controls that float over the map. */
export function MapTools({ onSearch, onLayers, onShowWork, locate, onLocated }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.tools}>
      <Touchable aria-label="Jump to object" style={styles.search} onPress={onSearch}>
        <Icon name="magnify" size={24} color={colors.primary} />
        <Text variant="input" tone="muted" numberOfLines={1} style={styles.label}>
          Jump to object
        </Text>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton variant="floating" icon="layers-outline" label="Layers" onPress={onLayers} />
        <LocateButton locate={locate} onFound={onLocated} />
        {onShowWork && (
          <IconButton
            variant="floating"
            icon="fit-to-screen-outline"
            label="Show all tasks"
            onPress={onShowWork}
          />
        )}
        <IconButton
          variant="floating"
          icon="download"
          label="Offline areas"
          onPress={() => navigation.navigate('OfflineAreas')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  search: {
    flex: 1,
    maxWidth: sizes.dialog,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
  buttons: { gap: space.sm, pointerEvents: 'box-none' },
});
