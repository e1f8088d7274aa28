import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { TIME_BANDS, type Totals } from '../../../domain/reports';
import { colors, radius, space } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { formatAmount, formatCount } from '../../utils/format';
import { Section, Text } from '../ui';

const HEIGHT = 140;
const ENDS = TIME_BANDS.map((minutes) => formatDuration(minutes * 60_000));
const BANDS = [...ENDS.map((end) => `up to\n${end}`), `over\n${ENDS.at(-1)}`];

function Bars({ byTime }: Pick<Totals, 'byTime'>) {
  const [width, setWidth] = useState(0);
  const slot = width / byTime.length;
  const barWidth = 0.8 * slot;
  const spoken = byTime.map((count, at) => `${BANDS[at]!.replace('\n', ' ')}: ${formatCount(count, 'task')}`);
  const bars = byTime.map((value) => ({
    value,
    topLabelComponent: () => (
      <Text variant="captionStrong" center allowFontScaling={false} style={{ width: barWidth }}>
        {formatAmount(value)}
      </Text>
    ),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={[styles.plot, { paddingLeft: 0.1 * slot }]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={HEIGHT}
            // Room for the count above the tallest bar.
            maxValue={1.15 * Math.max(...byTime)}
            barWidth={barWidth}
            spacing={0.2 * slot}
            initialSpacing={0}
            endSpacing={0}
            frontColor={colors.primaryLight}
            barBorderTopLeftRadius={radius.sm}
            barBorderTopRightRadius={radius.sm}
            xAxisColor={colors.outline}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.bands}>
        {BANDS.map((band) => (
          <Text key={band} variant="caption" tone="muted" center style={styles.band}>
            {band}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TimeChart({ byTime, averageMs, untimed }: Totals) {
  const note = `The times leave out ${formatCount(untimed, 'task')} with a missing or impossible span.`;
  return (
    <Section title="Completion time">
      <Text variant="caption" tone="muted">
        Done tasks, by the time from Start to Complete.
      </Text>
      {averageMs === null ? <Text>No task was timed on these days.</Text> : <Bars byTime={byTime} />}
      {untimed > 0 && <Text tone="muted">{note}</Text>}
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: HEIGHT + space.md, overflow: 'hidden' },
  bands: { flexDirection: 'row' },
  band: { flex: 1 },
});
