import { useState } from 'react';
import { blankGear, GearSheet } from '../features/safety/GearSheet';
import { useSafetyItems } from '../features/safety/useSafetyItems';
import { ZoneChecklist } from '../features/safety/ZoneChecklist';
import { t } from '../i18n';
import type { SafetyItem } from '../lib/safety/checklist';
import { useSettings } from '../store/settings';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';

export function SafetyScreen() {
  const items = useSafetyItems();
  const zone = useSettings((state) => state.safetyZone);
  const [opened, open] = useState<SafetyItem>();
  return (
    <Page
      title={t('home.module.Safety.name')}
      footer={<Button icon="add" label={t('safety.add')} onPress={() => open(blankGear(zone))} />}
    >
      {items && <ZoneChecklist items={items} zone={zone} onOpen={open} />}
      {opened && <GearSheet item={opened} zone={zone} onClose={() => open(undefined)} />}
    </Page>
  );
}
