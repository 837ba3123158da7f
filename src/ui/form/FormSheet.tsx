import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';
import { t } from '../../i18n';
import { Button } from '../Button';
import { confirmDiscard } from '../confirm';
import { SheetFrame } from '../Sheet';
import { useCheckedForm, type CheckedForm } from './useCheckedForm';

type Props<Typed extends FieldValues, Checked> = {
  title: string;
  schema: z.ZodMiniType<Checked, Typed>;
  initial: NoInfer<Typed>;
  saveLabel?: string;
  /** The sheet closes afterwards, unless this throws or gives false. */
  onSave: (checked: Checked) => unknown;
  onClose: () => void;
  children: (form: CheckedForm<Typed, Checked>) => ReactNode;
};

function Body<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { title, schema, initial, saveLabel, onSave, onClose, children } = props;
  const form = useCheckedForm(schema, initial);
  const save = form.submit(async (checked) => (await onSave(checked)) !== false && onClose());
  const close = async () => (!form.dirty || (await confirmDiscard())) && onClose();
  return (
    <SheetFrame
      title={title}
      onClose={close}
      footer={<Button label={saveLabel ?? t('common.save')} onPress={save} />}
    >
      {children(form)}
    </SheetFrame>
  );
}

/** A short form in a sheet, open while it is mounted. It asks before typing is thrown away. */
export function FormSheet<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  return (
    <Portal>
      <Body {...props} />
    </Portal>
  );
}
