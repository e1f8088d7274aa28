import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLasting } from '../../hooks/useLasting';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { colors, sizes, space, tint } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

/** Shows only while there is something to say, and opens what is waiting. */
export function SyncBanner() {
  const navigation = useNavigation();
  const { offline, problem, storageFull, pendingText, noticeText } = useSyncSummary();
  const waiting = useLasting(pendingText !== null);
  const connection = offline ? 'Offline' : problem && 'Not up to date';
  const parts = [connection, waiting && pendingText, noticeText, storageFull && 'Storage full'].filter(
    (part): part is string => !!part,
  );
  if (parts.length === 0) return null;

  const trouble = storageFull || noticeText !== null;
  const color = trouble ? colors.error : connection ? colors.warning : colors.info;
  const calmIcon: IconName = connection ? 'cloud-off-outline' : 'cloud-upload-outline';
  return (
    <Touchable
      aria-label={parts.join(', ')}
      accessibilityHint="Shows what is waiting to be sent"
      onPress={() => navigation.navigate('Uploads')}
      style={[styles.banner, { backgroundColor: tint(color) }]}
      testID="sync-banner"
    >
      <Icon name={trouble ? 'alert-circle-outline' : calmIcon} color={color} />
      <View style={styles.parts} aria-live="polite">
        {parts.map((part, index) => (
          <Text key={part} variant={index === 0 ? 'label' : 'body'} color={color}>
            {part}
          </Text>
        ))}
      </View>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
