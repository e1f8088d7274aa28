import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, landscapeColors } from '../../theme';

const TREES = [
  [120, 585, 1.1],
  [165, 578, 0.8],
  [470, 592, 0.8],
  [745, 610, 0.9],
  [1010, 590, 1.2],
  [1060, 584, 0.9],
  [240, 800, 2.2],
  [455, 850, 1.7],
  [930, 830, 2.4],
] as const;
const POLES = [
  [40, 548],
  [330, 560],
  [620, 604],
  [910, 594],
  [1190, 566],
] as const;

/** Hills, a water tower and a power line under a dark veil. Fills its parent, behind its siblings. */
export function Landscape() {
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1200 900" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={landscapeColors.skyTop} />
            <Stop offset="1" stopColor={landscapeColors.skyLow} />
          </LinearGradient>
        </Defs>
        <Rect width={1200} height={560} fill="url(#sky)" />
        <Circle cx={900} cy={400} r={64} fill={colors.amber} />
        <Path
          d="M0 420C120 330 230 350 340 410S560 370 680 400 900 470 1020 410 1150 370 1200 380V900H0z"
          fill={landscapeColors.farHills}
        />
        <G fill={colors.primaryPale}>
          <Path d="M205 400h70v34q-35 22-70 0zM201 398l39-22 39 22z" />
          <Path
            d="M216 438l-12 90M264 438l12 90M240 442v86M211 478h58"
            stroke={colors.primaryPale}
            strokeWidth={4}
          />
        </G>
        <Path
          d="M0 520C180 480 320 510 480 550S820 540 960 510 1140 500 1200 510V900H0z"
          fill={landscapeColors.midHills}
        />
        <Path d="M0 660C200 610 420 650 620 680S1000 640 1200 620V900H0z" fill={landscapeColors.field} />
        <Path d="M0 790C240 730 480 790 700 800S1040 750 1200 760V900H0z" fill={colors.primary} />
        <Path
          d="M520 900C600 820 760 790 690 735S600 690 640 682h18c-20 14 40 22 80 50 80 60-20 110-40 168z"
          fill={landscapeColors.track}
        />
        <G stroke={colors.primaryDark} fill="none">
          {POLES.map(([x, y]) => (
            <Path key={x} d={`M${x} ${y}v-76m-16 10h32`} strokeWidth={4} />
          ))}
          <Path
            d="M40 482Q185 520 330 494Q475 550 620 538Q765 565 910 528Q1050 545 1190 500"
            strokeWidth={1.5}
          />
        </G>
        {TREES.map(([x, y, scale]) => (
          <Path
            key={x}
            transform={`translate(${x} ${y}) scale(${scale})`}
            d="M0-58l15 26h-7l13 24H3V2h-6V-8h-18l13-24h-7z"
            fill={colors.primaryDark}
          />
        ))}
        <Rect width={1200} height={900} fill={colors.scrim} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    backgroundColor: colors.primaryDark,
  },
});
