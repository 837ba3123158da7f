import groupBy from 'lodash/groupBy';
import { t } from '../../i18n';
import { writeClock, writeDay, writeLength, writeSpan, writeWind } from '../../i18n/write';
import { anchorOf, swingRadiusM } from '../../lib/anchor/ground';
import type { AnchorEvent } from '../../lib/anchor/session';
import { bearingTo, metresBetween } from '../../lib/geo/sphere';
import type { LengthUnit } from '../../lib/units/measures';
import { useUnits } from '../../store/settings';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MOST_LINES = 30;
/** Less than this is rounding, not a change. */
const NOTICEABLE_M = 0.05;

function wordsFor(event: AnchorEvent, unit: LengthUnit) {
  if (event.kind === 'gap') return t('anchor.event.gap', { span: writeSpan(event.untilT - event.t) });
  if (event.kind !== 'adjust') {
    const alarm = t(`anchor.event.${event.kind}`);
    return event.jump ? t('anchor.event.jump', { alarm }) : alarm;
  }
  const [from, to] = [anchorOf(event.before), anchorOf(event.after)];
  const [beforeM, afterM, movedM] = [
    swingRadiusM(event.before),
    swingRadiusM(event.after),
    metresBetween(from, to),
  ];
  const changes = [
    movedM > NOTICEABLE_M &&
      t('anchor.event.moved', { distance: writeLength(movedM, unit), wind: writeWind(bearingTo(from, to)) }),
    Math.abs(afterM - beforeM) > NOTICEABLE_M &&
      t('anchor.event.radius', {
        before: writeLength(beforeM, unit, 1),
        after: writeLength(afterM, unit, 1),
      }),
  ];
  return changes.filter(Boolean).join('; ') || t('anchor.event.adjust');
}

/** What happened during a watch, newest first. */
export function EventLog({ armedAt, events }: { armedAt: number | null; events: readonly AnchorEvent[] }) {
  const unit = useUnits().length;
  const lines = events.slice(-MOST_LINES).map((event) => ({ t: event.t, words: wordsFor(event, unit) }));
  const leftOut = events.length - lines.length;
  if (armedAt !== null && !leftOut) lines.unshift({ t: armedAt, words: t('anchor.event.armed') });
  const days = groupBy(lines.reverse(), (line) => writeDay(line.t));
  return (
    <Stack gap="sm">
      {Object.entries(days).map(([day, ofDay]) => (
        <Stack key={day} gap="xs">
          <Text kind="hint">{day}</Text>
          {ofDay.map((line, i) => (
            <Inline key={i} gap="md" align="flex-start">
              <Text ink="quiet" style={{ fontVariant: ['tabular-nums'] }}>
                {writeClock(line.t)}
              </Text>
              <Text style={{ flex: 1 }}>{line.words}</Text>
            </Inline>
          ))}
        </Stack>
      ))}
      {leftOut > 0 && <Text kind="hint">{t('anchor.event.earlier', { count: leftOut })}</Text>}
    </Stack>
  );
}
