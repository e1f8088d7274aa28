import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Text } from './Text';

interface Props {
  name: string;
  color?: string;
  size?: number;
}

export function Avatar({ name, color = colors.primary, size = 40 }: Props) {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
      <Text
        variant="title"
        tone="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
