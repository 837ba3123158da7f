import { AnchorSummary } from '../features/anchor/AnchorSummary';
import { PressureSummary } from '../features/barometer/PressureSummary';
import { StormBanner } from '../features/barometer/StormBanner';
import { LocationNotice } from '../features/location/LocationNotice';
import { MobButton } from '../features/mob/MobButton';
import { NightButton } from '../features/settings/NightButton';
import { NextTidesSummary } from '../features/tides/NextTidesSummary';
import { useLivePosition } from '../hooks/useLivePosition';
import { t } from '../i18n';
import { Card } from '../ui/Card';
import { Page } from '../ui/Page';

export function HomeScreen() {
  useLivePosition();
  return (
    <Page title={t('common.tabs.Home')} tools={<NightButton />}>
      <MobButton large />
      <AnchorSummary />
      <StormBanner />
      <LocationNotice />
      <Card>
        <PressureSummary />
      </Card>
      <Card>
        <NextTidesSummary />
      </Card>
    </Page>
  );
}
