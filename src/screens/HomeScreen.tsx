import { AnchorSummary } from '../features/anchor/AnchorSummary';
import { PressureSummary } from '../features/barometer/PressureSummary';
import { StormBanner } from '../features/barometer/StormBanner';
import { LookoutNotice } from '../features/home/LookoutNotice';
import { ModuleTiles } from '../features/home/ModuleTiles';
import { NoBoatRow } from '../features/home/NoBoatRow';
import { OverdueSummary } from '../features/home/OverdueSummary';
import { Instruments } from '../features/location/Instruments';
import { LocationNotice } from '../features/location/LocationNotice';
import { MobButton } from '../features/mob/MobButton';
import { NightButton } from '../features/settings/NightButton';
import { NextTidesSummary } from '../features/tides/NextTidesSummary';
import { t } from '../i18n';
import { useBoat } from '../store/boat';
import { Page } from '../ui/Page';
import { Stack } from '../ui/Stack';

export function HomeScreen() {
  return (
    <Page title={useBoat()?.name ?? t('common.tabs.Home')} tools={<NightButton />}>
      <Stack gap="sm">
        <MobButton large />
        <AnchorSummary />
        <StormBanner />
        <LookoutNotice />
        <LocationNotice />
        <Instruments />
        <OverdueSummary />
        <PressureSummary />
        <NextTidesSummary />
        <NoBoatRow />
      </Stack>
      <ModuleTiles />
    </Page>
  );
}
