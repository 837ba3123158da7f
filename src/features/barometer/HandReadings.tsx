import { useState } from 'react';
import { t } from '../../i18n';
import { writeMoment, writePressure } from '../../i18n/write';
import { writeReading } from '../../i18n/writeWeather';
import { readingsFrom, type PressureReading } from '../../lib/barometer/reading';
import { deleteReading } from '../../services/barometer/readings';
import { useUnits } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Heading, RowCard } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { Row } from '../../ui/Row';

const ROWS_AT_A_TIME = 6;

/** Newest first, so that a slip of the finger can be taken out. */
export function HandReadings({ readings }: { readings: PressureReading[] }) {
  const unit = useUnits().pressure;
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const entered = readingsFrom('manual', readings).reverse();
  if (!entered.length) return null;
  return (
    <>
      <Heading title={t('barometer.entry.list')} />
      <RowCard>
        {entered.slice(0, rows).map((reading) => (
          <Row
            key={reading.t}
            label={writePressure(reading.hPa, unit)}
            summary={writeMoment(reading.t)}
            end={
              <DeleteButton
                iconOnly
                label={t('barometer.entry.delete', { reading: writeReading(reading, unit) })}
                question={t('barometer.entry.deleteQuestion')}
                text={t('barometer.entry.deleteText', { reading: writeReading(reading, unit) })}
                onDelete={() => deleteReading(reading)}
              />
            }
          />
        ))}
      </RowCard>
      {rows < entered.length && (
        <Button look="plain" label={t('barometer.entry.earlier')} onPress={() => setRows(2 * rows)} />
      )}
    </>
  );
}
