import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import { isDay, noonOf, type Day } from '../../lib/calendar/day';
import { inSameMonth, monthsAfter, weeksAround } from '../../lib/calendar/month';
import { CORNER, FIXED_ROW_FONT_SCALE, SPACE, TOUCH_DP } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { Button, IconButton } from '../Button';
import type { IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { value: Day | null; today: Day; onPick: (day: Day) => void };

const fixed = { centred: true, maxFontSizeMultiplier: FIXED_ROW_FONT_SCALE };

function DayCell({ day, value, today, onPick }: Props & { day: Day }) {
  const { accent } = usePalette();
  const chosen = day === value;
  return (
    <Touchable
      aria-label={writeDate(day, 'full')}
      aria-selected={chosen}
      onPress={() => onPick(day)}
      style={[styles.cell, day === today && { borderColor: accent }, chosen && { backgroundColor: accent }]}
    >
      <Text kind="strong" ink={chosen ? 'onFill' : 'text'} {...fixed}>
        {noonOf(day).getDate()}
      </Text>
    </Touchable>
  );
}

function Month(props: Props) {
  const [shown, show] = useState(props.value ?? props.today);
  const weeks = weeksAround(shown);
  const step = (months: number, icon: IconName, label: string) => {
    const next = monthsAfter(shown, months);
    return <IconButton icon={icon} label={label} disabled={!isDay(next)} onPress={() => show(next)} />;
  };
  return (
    <View style={styles.month}>
      <View style={styles.week}>
        {step(-12, 'keyboard-double-arrow-left', t('calendar.yearBefore'))}
        {step(-1, 'chevron-left', t('calendar.monthBefore'))}
        <Text kind="section" aria-live="polite" style={styles.share} {...fixed}>
          {writeDate(shown, 'month')}
        </Text>
        {step(1, 'chevron-right', t('calendar.monthAfter'))}
        {step(12, 'keyboard-double-arrow-right', t('calendar.yearAfter'))}
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text key={day} kind="label" style={styles.share} {...fixed}>
            {writeDate(day, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            inSameMonth(day, shown) ? (
              <DayCell key={day} day={day} {...props} />
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

type SheetProps = Props & { title: string; onClose: () => void; onClear?: () => void };

/** Open while it is mounted. It closes itself when a day is picked. */
export function CalendarSheet({ title, value, today, onPick, onClear, onClose }: SheetProps) {
  function pick(day: Day) {
    onPick(day);
    onClose();
  }
  function clear() {
    onClear?.();
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Month value={value} today={today} onPick={pick} />
      <Inline>
        <Button grow look="outlined" label={t('calendar.today')} onPress={() => pick(today)} />
        {onClear && <Button grow look="outlined" label={t('calendar.clear')} onPress={clear} />}
      </Inline>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven full targets need some of the gutters on a 360 dp phone.
  month: { marginHorizontal: -SPACE.sm },
  week: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_DP,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER.control,
  },
});
