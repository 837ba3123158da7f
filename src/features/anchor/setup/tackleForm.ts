import { useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../../i18n';
import { LONGEST_FIELD_M, rodeReachesBottom, type Tackle } from '../../../lib/anchor/ground';
import type { LengthUnit } from '../../../lib/units/measures';
import { useUnits } from '../../../store/settings';
import { requiredNumber } from '../../../ui/form/rules';
import { useCheckedForm } from '../../../ui/form/useCheckedForm';

export type TypedTackle = Record<keyof Tackle, number | null>;

function schemaIn(unit: LengthUnit) {
  const length = requiredNumber({ above: 0, most: LONGEST_FIELD_M, unit });
  const marginM = requiredNumber({ least: 0, most: LONGEST_FIELD_M, unit });
  return z.object({ rodeM: length, depthM: length, bowHeightM: length, lengthM: length, marginM });
}

/** `tackle` is null until the numbers make a circle. `soundedAt` moves to the time of any typed depth. */
export function useTackleForm(initial: TypedTackle, soundedBefore: number | null) {
  const schema = schemaIn(useUnits().length);
  const form = useCheckedForm(schema.check(z.refine(rodeReachesBottom, t('anchor.setup.tooShort'))), initial);
  const [soundedAt, setSoundedAt] = useState(soundedBefore);
  const { rodeM, depthM, bowHeightM } = form.values;
  const tooShort = !!rodeM && !!depthM && !rodeReachesBottom({ rodeM, depthM, bowHeightM: bowHeightM || 0 });
  const depthField = {
    ...form.field('depthM'),
    onChange(value: number | null) {
      form.set('depthM', value);
      setSoundedAt(Date.now());
    },
  };
  return {
    ...form,
    depthField,
    soundedAt,
    tooShort,
    tackle: tooShort ? null : (schema.safeParse(form.values).data ?? null),
  };
}

export type TackleForm = ReturnType<typeof useTackleForm>;
