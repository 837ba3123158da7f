import round from 'lodash/round';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeDate } from '../../i18n/writeDate';
import type { Day } from '../../lib/calendar/day';
import { isDue, type MaintenanceTask, type Outlook } from '../../lib/maintenance/task';
import type { Flag } from '../../ui/StatusRow';

export const writeHours = (hours: number) => t('maintenance.hours', { hours: round(hours, 2) });

/** Whichever of the two there are; '' if neither. */
const either = (first: string | null, second: string | null) =>
  first && second ? t('maintenance.either', { first, second }) : (first ?? second ?? '');

export const writeInterval = ({ intervalDays, intervalHours }: MaintenanceTask) =>
  t('maintenance.every', {
    interval: either(
      intervalDays ? t('maintenance.days', { count: intervalDays }) : null,
      intervalHours ? writeHours(intervalHours) : null,
    ),
  });

export const writeDueAt = ({ dueOn, dueHours }: Outlook) =>
  either(dueOn && writeDate(dueOn), dueHours === null ? null : writeHours(dueHours));

export const writeDoneAt = (day: Day | null, hours: number | null) =>
  inLine(day && writeDate(day), hours !== null && writeHours(hours));

export function flagOf(outlook: Outlook): Flag | undefined {
  const { standing } = outlook;
  if (standing === 'inHand') return;
  return { label: t(`maintenance.standing.${standing}`), tone: isDue(outlook) ? 'danger' : 'caution' };
}
