import { useNavigation } from '@react-navigation/native';
import { PassageList } from '../features/logbook/PassageList';
import { t } from '../i18n';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';

export function LogbookScreen() {
  const navigation = useNavigation();
  const start = () => navigation.navigate('PassageForm', { id: null });
  return (
    <Page
      bare
      title={t('common.tabs.Logbook')}
      footer={<Button icon="add" label={t('logbook.passage.new')} onPress={start} />}
    >
      <PassageList />
    </Page>
  );
}
