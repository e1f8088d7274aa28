import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The app icon, as in assets/mark.svg. */
export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.primary} />
        <Ellipse cx={50} cy={77} rx={23} ry={7} fill={colors.amber} />
        <Path
          d="M50 16c-13.3 0-24 10.5-24 23.6C26 55 42 69 50 78c8-9 24-23 24-38.4C74 26.5 63.3 16 50 16z"
          fill={colors.surface}
        />
        <Path
          d="M39.5 41l7.5 7.5 14-15"
          fill="none"
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
