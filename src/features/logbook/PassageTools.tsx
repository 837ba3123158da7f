import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { Passage } from '../../lib/logbook/passage';
import { deletePassage } from '../../services/db/logbook';
import { IconButton } from '../../ui/Button';
import { confirmDelete } from '../../ui/confirmDelete';
import { writeRoute } from './wording';

export function PassageTools({ passage }: { passage: Passage }) {
  const navigation = useNavigation();
  async function askThenDelete() {
    const text = t('logbook.passage.deleteText', { route: writeRoute(passage) });
    if (!(await confirmDelete(t('logbook.passage.deleteQuestion'), text))) return;
    await deletePassage(passage.id);
    navigation.goBack();
  }
  return (
    <>
      <IconButton icon="delete-outline" label={t('logbook.passage.delete')} onPress={askThenDelete} />
      <IconButton
        icon="edit"
        label={t('logbook.passage.edit')}
        onPress={() => navigation.navigate('PassageForm', { id: passage.id })}
      />
    </>
  );
}
