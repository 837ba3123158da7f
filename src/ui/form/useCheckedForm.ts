import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod/mini';

/** Spread `field(name)` on a field. Its errors show from the first `submit` on, and follow the typing. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodMiniType<Checked, Typed>,
  initial: NoInfer<Typed>,
) {
  const form = useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const { formState } = form;
  const values = useWatch({ control: form.control }) as Typed;

  function set<Name extends Path<Typed>>(name: Name, value: PathValue<Typed, Name>) {
    form.setValue(name, value, { shouldDirty: true });
    // The whole form, since one field can mend another's error.
    if (formState.isSubmitted) void form.trigger();
  }

  return {
    values,
    set,
    dirty: formState.isDirty,
    field: <Name extends Path<Typed>>(name: Name) => ({
      value: form.getValues(name),
      onChange: (value: PathValue<Typed, Name>) => set(name, value),
      error: form.getFieldState(name, formState).error?.message,
    }),
    submit: (save: (checked: Checked) => unknown) => () => form.handleSubmit((checked) => save(checked))(),
    reset: (to: Typed) => form.reset(to),
  };
}

export type CheckedForm<Typed extends FieldValues, Checked> = ReturnType<
  typeof useCheckedForm<Typed, Checked>
>;
