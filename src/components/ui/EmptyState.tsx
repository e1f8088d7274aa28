import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} color={colors.primaryLight} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" center style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }) {
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <Text tone="muted" center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryPale,
  },
  hint: { maxWidth: sizes.dialog },
  action: { marginTop: space.sm },
});
