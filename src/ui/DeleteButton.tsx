import { Button, IconButton } from './Button';
import { confirmDelete } from './confirmDelete';

type Props = { label: string; question: string; text: string; onDelete: () => unknown; iconOnly?: boolean };

/** Asks `question` first, with `text` to say what will be lost. */
export function DeleteButton({ label, question, text, onDelete, iconOnly }: Props) {
  const onPress = async () => (await confirmDelete(question, text)) && onDelete();
  const button = { icon: 'delete-outline', label, onPress } as const;
  return iconOnly ? <IconButton {...button} /> : <Button look="dangerOutlined" {...button} />;
}
