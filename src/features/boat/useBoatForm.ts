import * as z from 'zod/mini';
import { t } from '../../i18n';
import { bareMmsi, isMmsi } from '../../lib/boat/mmsi';
import { inThrees } from '../../lib/mob/radio';
import type { LengthUnit } from '../../lib/units/measures';
import { useBoat } from '../../store/boat';
import { useSettings } from '../../store/settings';
import { optionalNumber, optionalText, requiredNumber, requiredText } from '../../ui/form/rules';
import { useCheckedForm } from '../../ui/form/useCheckedForm';

const LONGEST_M = 500;
const CALL_SIGN_CHARS = 12;
/** The MAYDAY card can spell out only letters and digits. */
const CALL_SIGN = /^[A-Z\d][A-Z\d ./-]*$/;

const orNull = (text: z.ZodMiniString<string>) =>
  z.pipe(
    text,
    z.transform((typed) => typed || null),
  );
const emptyOr = (passes: (text: string) => boolean, error: string) =>
  z.refine<string>((text) => !text || passes(text), error);

function boatRules(unit: LengthUnit) {
  const size = { above: 0, most: LONGEST_M, unit };
  return z.object({
    name: requiredText(),
    lengthM: requiredNumber(size),
    bowHeightM: requiredNumber(size),
    draughtM: optionalNumber(size),
    personsAboard: requiredNumber({ least: 1, most: 999, whole: true }),
    callSign: orNull(
      optionalText(CALL_SIGN_CHARS).check(
        z.toUpperCase(),
        emptyOr((text) => CALL_SIGN.test(text), t('boat.callSignWrong')),
      ),
    ),
    mmsi: orNull(z.string().check(z.overwrite(bareMmsi), emptyOr(isMmsi, t('boat.mmsiWrong')))),
    ownerName: orNull(optionalText()),
    ownerEmail: orNull(
      optionalText().check(emptyOr((text) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text), t('boat.emailWrong'))),
    ),
  });
}

export function useBoatForm() {
  const boat = useBoat();
  const { units, lastTackle } = useSettings();
  // With no profile yet, the anchor watch may already have been told her size.
  const sized = boat ?? lastTackle;
  return useCheckedForm(boatRules(units.length), {
    name: boat?.name ?? '',
    lengthM: sized?.lengthM ?? null,
    bowHeightM: sized?.bowHeightM ?? null,
    draughtM: boat?.draughtM ?? null,
    personsAboard: boat?.personsAboard ?? null,
    callSign: boat?.callSign ?? '',
    mmsi: inThrees(boat?.mmsi ?? ''),
    ownerName: boat?.ownerName ?? '',
    ownerEmail: boat?.ownerEmail ?? '',
  });
}
