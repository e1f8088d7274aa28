import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const NOTICE_ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
} as const;

export type NoticeKind = keyof typeof NOTICE_ICONS;

interface Props {
  kind?: NoticeKind;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Callout({ kind = 'info', title, message, icon, action, style, testID }: Props) {
  const color = colors[kind];
  return (
    <View style={[styles.panel, { backgroundColor: tint(color) }, style]} testID={testID}>
      <Icon name={icon ?? NOTICE_ICONS[kind]} color={color} />
      <View style={styles.body}>
        <View
          accessible
          role={kind === 'error' ? 'alert' : undefined}
          aria-live={kind === 'error' ? 'assertive' : 'polite'}
        >
          {title ? (
            <Text variant="label" color={color}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </View>
        {action && <Button {...action} variant="secondary" compact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: space.sm, padding: space.sm + space.xs, borderRadius: radius.md },
  body: { flex: 1, gap: space.sm },
  action: { alignSelf: 'flex-start' },
});
