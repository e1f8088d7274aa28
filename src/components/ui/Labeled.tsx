import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** What every form field takes. */
export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
  disabled?: boolean;
  testID?: string;
}

export function Labeled({
  label,
  required,
  hint,
  error,
  children,
  testID,
}: Omit<FieldProps, 'disabled'> & { children: ReactNode }) {
  return (
    <View style={styles.field} testID={testID}>
      <View style={styles.line}>
        <Text variant="label" tone={error ? 'error' : 'default'} style={styles.words}>
          {label}
        </Text>
        {required && (
          <Text variant="label" tone="error" accessibilityLabel="required">
            *
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <View style={styles.line}>
          <Icon name="alert-circle" size={16} color={colors.error} />
          <Text role="alert" aria-live="polite" variant="captionStrong" tone="error" style={styles.words}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  line: { flexDirection: 'row', gap: space.xs },
  words: { flexShrink: 1 },
});
