import max from 'lodash/max';
import { useMemo } from 'react';
import { t } from '../../i18n';
import { writeNumber } from '../../i18n/write';
import type { Port } from '../../lib/tides/port';
import { tideAt } from '../../lib/tides/reading';
import type { TableRow } from '../../lib/tides/table';
import { useUnits } from '../../store/settings';
import { Readout } from '../../ui/Readout';
import { Inline } from '../../ui/Stack';
import { writeBareHeight } from './words';

/** The height at this moment, and the greatest coefficients of the day in the table. */
export function TideReadouts({ port, rows, now }: { port: Port; rows: TableRow[]; now: number }) {
  const unit = useUnits().length;
  const { heightM, rising } = useMemo(() => tideAt(port, now), [port, now]);
  const greatest = (which: 'coefficient' | 'almanacCoefficient') =>
    writeNumber(max(rows.map((row) => row[which] ?? undefined)));
  return (
    <Inline>
      <Readout
        label={t('tides.now')}
        value={writeBareHeight(heightM, unit)}
        unit={t(rising ? 'tides.rising' : 'tides.falling', { unit: t(`common.unit.${unit}`) })}
      />
      <Readout label={t('tides.coefficient')} value={greatest('coefficient')} unit={t('tides.ofPort')} />
      {port.afterBrestMin !== null && (
        <Readout
          label={t('tides.almanac')}
          value={greatest('almanacCoefficient')}
          unit={t('tides.ofFrance')}
        />
      )}
    </Inline>
  );
}
