import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../../theme';

const TONES = {
  default: colors.text,
  muted: colors.textMuted,
  inverse: colors.textInverse,
  primary: colors.primary,
  success: colors.success,
  warning: colors.warning,
  error: colors.error,
  info: colors.info,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: keyof typeof TONES;
  /** Overrides the tone, for a status or role colour. */
  color?: string;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'default', color, center, style, ...rest }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? TONES[tone] },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

// In a browser, a long word would otherwise push its neighbours out of a row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
