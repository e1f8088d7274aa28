import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  action?: Action;
  /** The space between children: 8 unless given. Use 0 for InfoRows and 16 for form fields. */
  gap?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Section({ title, children, action, gap = space.sm, style, testID }: Props) {
  return (
    <Card style={style} testID={testID}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="overline" tone="primary" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="quiet" compact style={styles.action} />}
      </View>
      <View style={{ gap }}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
});
