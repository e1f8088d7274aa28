import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's main entry would also bundle its agenda and timeline.
import Calendar from 'react-native-calendars/src/calendar';
import { colors, radius, sizes, space } from '../../theme';
import {
  formatLongDay,
  formatMonth,
  formatWeekday,
  shiftDay,
  shiftMonth,
  thisWeek,
  toDayString,
} from '../../utils/dates';
import { firstWeekday } from '../../utils/locale';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** The chosen day, or the first of a range. */
  from: string | null;
  to?: string | null;
  onPick: (day: string) => void;
}

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;

/** A month of days. Header and days are ours, for the locale's names and for thumb-sized, labelled targets. */
export function MonthView({ from, to, onPick }: Props) {
  const today = toDayString();
  const [month, setMonth] = useState(firstOfMonth(from ?? today));
  const move = (months: number) => setMonth(shiftMonth(month, months));

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <IconButton icon="chevron-double-left" label="Previous year" onPress={() => move(-12)} />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => move(-1)} />
        <Text variant="label" center aria-live="polite" style={styles.share}>
          {formatMonth(month)}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => move(1)} />
        <IconButton icon="chevron-double-right" label="Next year" onPress={() => move(12)} />
      </View>
      <Calendar
        key={month}
        initialDate={month}
        firstDay={firstWeekday()}
        customHeader={Weekdays}
        dayComponent={Day}
        theme={{ weekVerticalMargin: 0 }}
        markedDates={markDays(month, from, to)}
        onDayPress={({ dateString }) => onPick(dateString)}
      />
    </View>
  );
}

/** Marks only the days that a month's grid can show, however long the range. */
function markDays(month: string, from: string | null, to?: string | null) {
  const marks: Record<string, { selected: boolean }> = {};
  if (!from) return marks;
  for (let offset = -7; offset < 42; offset++) {
    const day = shiftDay(month, offset);
    if (day >= from && day <= (to ?? from)) marks[day] = { selected: day === from || day === to };
  }
  return marks;
}

function Weekdays() {
  const { from } = thisWeek();
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {[0, 1, 2, 3, 4, 5, 6].map((offset) => (
        <Text
          key={offset}
          variant="caption"
          tone="muted"
          center
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.share}
        >
          {formatWeekday(shiftDay(from, offset))}
        </Text>
      ))}
    </View>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps) {
  if (!date) return null;
  const outsideMonth = state === 'disabled';
  return (
    <Touchable
      aria-label={`${formatLongDay(date.dateString)}${marking ? ', selected' : ''}`}
      onPress={() => onPress?.(date)}
      testID={`day-${date.dateString}`}
      style={[
        styles.day,
        state === 'today' && styles.today,
        marking && styles.within,
        marking?.selected && styles.chosen,
      ]}
    >
      <Text
        variant={outsideMonth ? 'body' : 'label'}
        tone={marking?.selected ? 'inverse' : outsideMonth ? 'muted' : 'default'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  frame: { minHeight: sizes.touch * 7 + space.xl, marginHorizontal: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.sm },
  share: { flex: 1 },
  day: {
    width: '100%',
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  within: { backgroundColor: colors.primaryPale, borderRadius: 0 },
  chosen: { backgroundColor: colors.primary, borderRadius: radius.md },
});
