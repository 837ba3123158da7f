import { LocationNotice } from '../features/location/LocationNotice';
import { useLivePosition } from '../hooks/useLivePosition';
import { t } from '../i18n';
import { writePosition } from '../lib/geo/notation';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function AnchorScreen() {
  const { fix } = useLivePosition();
  return (
    <Page title={t('common.tabs.Anchor')}>
      <LocationNotice />
      <Text>{fix ? writePosition(fix) : t('common.unknown')}</Text>
    </Page>
  );
}
