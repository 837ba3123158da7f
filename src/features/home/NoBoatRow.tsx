import { t } from '../../i18n';
import { useBoat } from '../../store/boat';
import { RowCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useWayTo } from './modules';

/** Nothing, once there is a profile. */
export function NoBoatRow() {
  const wayTo = useWayTo();
  if (useBoat()) return null;
  return (
    <RowCard>
      <Row {...wayTo('BoatProfile')} label={t('home.noBoat.title')} summary={t('home.noBoat.text')} />
    </RowCard>
  );
}
