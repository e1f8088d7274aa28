import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark, Landscape, Page, Text } from '../../components/ui';
import { colors, radius, shadows, sizes, space } from '../../theme';

/** The landscape, the mark and a white card: every screen shown outside the app proper. */
export function AuthFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <Landscape />
      <Page topInset maxWidth={sizes.dialog} style={styles.clear} contentStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark />
          <Text role="heading" variant="display" tone="inverse" center>
            Field Survey
          </Text>
        </View>
        <View style={styles.card}>{children}</View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.primaryDark },
  clear: { backgroundColor: 'transparent' },
  content: { justifyContent: 'center', gap: space.lg },
  brand: { alignItems: 'center', gap: space.sm },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
