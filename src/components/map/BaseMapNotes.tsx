import { Image } from 'expo-image';
// Only this file of Mapbox's package is bundled.
import logo from 'mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg';
import { Linking, StyleSheet, View } from 'react-native';
import { MAPBOX_CREDITS, MAPBOX_HOME } from '../../../domain/mapStyle';
import { colors, radius, sizes, space } from '../../theme';
import { Text, Touchable } from '../ui';

interface Props {
  fromMapbox: boolean;
  failed: boolean;
}

/** Along the map's lower edge: the logo and credits that Mapbox requires, or why there is no base map. */
export function BaseMapNotes({ fromMapbox, failed }: Props) {
  if (failed)
    return (
      <View style={[styles.edge, styles.passive]}>
        <Text variant="caption" tone="muted" style={styles.words}>
          No base map for now. Layers and pins still work.
        </Text>
      </View>
    );
  if (!fromMapbox) return null;
  return (
    <View style={styles.edge}>
      <Touchable
        role="link"
        aria-label="Mapbox"
        style={styles.link}
        onPress={() => Linking.openURL(MAPBOX_HOME)}
      >
        <Image source={logo} style={styles.logo} alt="" aria-hidden />
      </Touchable>
      <View style={styles.credits}>
        {MAPBOX_CREDITS.map(({ text, url }) => (
          <Touchable key={url} role="link" hitSlop={{ top: space.lg }} onPress={() => Linking.openURL(url)}>
            <Text variant="caption" maxFontSizeMultiplier={1} style={styles.words}>
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  credits: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  link: { minHeight: sizes.touch, justifyContent: 'flex-end' },
  logo: { width: 88, height: 23 },
  words: { padding: space.xs / 2, borderRadius: radius.sm, backgroundColor: colors.mapLand },
});
