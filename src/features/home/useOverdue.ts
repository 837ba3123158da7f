import { useToday } from '../../hooks/useToday';
import { isDue } from '../../lib/maintenance/task';
import { expiredAmong, expiryOf } from '../../lib/safety/checklist';
import { useSchedule } from '../maintenance/useSchedule';
import { useSafetyItems } from '../safety/useSafetyItems';

/** Expired gear, of whichever zone, and due tasks; undefined until they are read. */
export function useOverdue() {
  const [items, schedule, today] = [useSafetyItems(), useSchedule(), useToday()];
  if (!items || !schedule) return;
  return {
    today,
    expired: expiredAmong(items, today),
    soon: items.filter((item) => expiryOf(item, today) === 'soon'),
    due: schedule.scheduled.filter(({ outlook }) => isDue(outlook)),
    anyTracked: schedule.scheduled.length > 0 || items.some((item) => item.expiresOn),
  };
}
