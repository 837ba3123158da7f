import { memo } from 'react';
import { t } from '../../i18n';
import { writeDay } from '../../i18n/write';
import { noonOf, type Day } from '../../lib/calendar/day';
import { SPACE } from '../../theme/sizes';
import { IconButton } from '../../ui/Button';
import { Heading } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = { day: Day; entryCount: number; onWriteUp: (day: Day) => void };

/** A day with no entry is flagged, and can be written up afterwards. */
export const DayHeading = memo(function DayHeading({ day, entryCount, onWriteUp }: Props) {
  const title = writeDay(noonOf(day));
  return (
    <Inline gap="xs" style={{ marginTop: entryCount ? SPACE.lg : SPACE.sm }}>
      <Stack grow>
        <Heading title={title} />
      </Stack>
      {entryCount ? (
        <Text kind="hint">{t('logbook.entryCount', { count: entryCount })}</Text>
      ) : (
        <>
          <Chip tone="caution" icon="flag" label={t('logbook.day.missed')} />
          <IconButton
            icon="add"
            label={t('logbook.day.writeUp', { day: title })}
            onPress={() => onWriteUp(day)}
          />
        </>
      )}
    </Inline>
  );
});
