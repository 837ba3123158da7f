import { StackActions } from '@react-navigation/native';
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
  const form = useBoatForm();
  const leave = useLeaveGuard(form.dirty);
  const save = form.submit(async (boat) => {
    await saveBoat(boat);
    toast(t('common.saved'));
    leave(StackActions.pop());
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
