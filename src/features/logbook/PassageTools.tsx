import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { Passage } from '../../lib/logbook/passage';
import { deletePassage } from '../../services/db/logbook';
import { IconButton } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { writeRoute } from './words';

export function PassageTools({ passage }: { passage: Passage }) {
  const navigation = useNavigation();
  return (
    <>
      <DeleteButton
        iconOnly
        label={t('logbook.passage.delete')}
        question={t('logbook.passage.deleteQuestion')}
        text={t('logbook.passage.deleteText', { route: writeRoute(passage) })}
        onDelete={() => deletePassage(passage.id).then(navigation.goBack)}
      />
      <IconButton
        icon="edit"
        label={t('logbook.passage.edit')}
        onPress={() => navigation.navigate('PassageForm', { id: passage.id })}
      />
    </>
  );
}
