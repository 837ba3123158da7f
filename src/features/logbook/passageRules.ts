import * as z from 'zod/mini';
import { t } from '../../i18n';
import { optionalText, requiredText } from '../../ui/form/rules';

const crewRow = z.object({ name: optionalText(), role: optionalText() }).check(
  z.refine(({ name, role }) => !!name || !role, {
    path: ['name'],
    error: () => t('logbook.passage.roleWithoutName'),
  }),
);

/** A crew row that is left empty is dropped. */
export const passageRules = z.object({
  departurePort: requiredText(),
  destinationPort: requiredText(),
  skipper: requiredText(),
  crew: z.pipe(
    z.array(crewRow),
    z.transform((rows) =>
      rows.filter(({ name }) => name).map(({ name, role }) => ({ name, role: role || null })),
    ),
  ),
});
