import { useWayTo, type Module } from '../features/home/modules';
import { t } from '../i18n';
import { RowCard } from '../ui/Card';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';

const WITHOUT_A_TAB: Module[] = [
  'Tides',
  'WatchTimer',
  'Barometer',
  'Safety',
  'Maintenance',
  'Anchorages',
  'Tracks',
  'ChartAreas',
  'ChartSources',
  'BoatProfile',
  'Settings',
];

export function MoreScreen() {
  return (
    <Page title={t('common.tabs.More')}>
      <RowCard>
        {WITHOUT_A_TAB.map(useWayTo()).map((way) => (
          <Row key={way.label} {...way} />
        ))}
      </RowCard>
    </Page>
  );
}
