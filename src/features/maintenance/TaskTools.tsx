import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n';
import type { TaskTerms } from '../../lib/maintenance/task';
import { deleteTask } from '../../services/maintenance/records';
import { IconButton } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { TaskSheet } from './TaskSheet';

export function TaskTools({ task }: { task: TaskTerms }) {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <DeleteButton
        iconOnly
        label={t('maintenance.task.delete')}
        question={t('maintenance.task.deleteQuestion')}
        text={t('maintenance.task.deleteText', { title: task.title })}
        onDelete={() => deleteTask(task.id).then(navigation.goBack)}
      />
      <IconButton icon="edit" label={t('maintenance.task.edit')} onPress={() => setEditing(true)} />
      {editing && <TaskSheet task={task} onClose={() => setEditing(false)} />}
    </>
  );
}
