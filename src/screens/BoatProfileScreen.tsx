import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BoatFields } from '../features/boat/BoatFields';
import { useBoatForm } from '../features/boat/useBoatForm';
import { t } from '../i18n';
import { saveBoat } from '../services/boat';
import { Button } from '../ui/Button';
import { useLeaveGuard } from '../ui/form/useLeaveGuard';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';

export function BoatProfileScreen() {
  const navigation = useNavigation();
  const form = useBoatForm();
  const [saved, setSaved] = useState(false);
  useLeaveGuard({ dirty: form.dirty, saving: saved });
  // In an effect, so that the guard has stood down first.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);
  const save = form.submit(async (boat) => {
    await saveBoat(boat);
    toast(t('common.saved'));
    setSaved(true);
  });
  // The page is long, so a marked field may be out of sight.
  const marked = Object.keys(form.values).some((name) => form.field(name as keyof typeof form.values).error);
  return (
    <Page
      title={t('home.module.BoatProfile.name')}
      footer={
        <>
          {marked && (
            <Text kind="hint" ink="danger" centred>
              {t('boat.mend')}
            </Text>
          )}
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <BoatFields {...form} />
    </Page>
  );
}
