import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { writePressure } from '../../i18n/write';
import { LOST_MS } from '../../lib/fix/fix';
import { MINUTE_MS } from '../../lib/units/time';
import { setStormWatch } from '../../services/barometer/stormWatch';
import { useOwnPosition } from '../../store/position';
import { useSettings, useUnits } from '../../store/settings';
import { RowCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/Row';
import { LocationNotice } from '../location/LocationNotice';

function Watching({ stormWatch }: { stormWatch: boolean }) {
  const now = useNow(MINUTE_MS);
  // The task's fixes are what wake the app, so only they prove that it will read while locked.
  const taskAlive = useOwnPosition(
    ({ taskFixT, latest }) => !!taskFixT && !!latest && now - latest.t < LOST_MS,
  );
  const drop = writePressure(
    useSettings((settings) => settings.stormDropHpa),
    useUnits().pressure,
  );
  const [tone, state] = taskAlive
    ? (['good', 'always'] as const)
    : stormWatch
      ? (['caution', 'waiting'] as const)
      : (['accent', 'inFront'] as const);
  return (
    <Notice tone={tone} title={t(`barometer.watch.${state}`)} text={t('barometer.watch.rule', { drop })} />
  );
}

/** Whether the phone is watching the pressure now, and the switch that keeps it doing so. */
export function StormWatch({ reading }: { reading: boolean }) {
  const stormWatch = useSettings((settings) => settings.stormWatch);
  return (
    <>
      {reading && <Watching stormWatch={stormWatch} />}
      <RowCard>
        <SwitchRow
          label={t('barometer.watch.label')}
          summary={t('barometer.watch.summary')}
          value={stormWatch}
          onChange={setStormWatch}
        />
      </RowCard>
      {stormWatch && <LocationNotice />}
    </>
  );
}
