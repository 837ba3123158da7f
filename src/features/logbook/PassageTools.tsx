import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { Passage } from '../../lib/logbook/passage';
import { deletePassage } from '../../services/db/logbook';
import { IconButton } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { writeRoute } from './wording';

export function PassageTools({ passage }: { passage: Passage }) {
  const navigation = useNavigation();
  async function askThenDelete() {
    const sure = await confirm({
      title: t('logbook.passage.deleteQuestion'),
      text: t('logbook.passage.deleteText', { route: writeRoute(passage) }),
      yes: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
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
