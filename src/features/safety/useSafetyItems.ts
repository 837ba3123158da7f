import { useRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { wholeList } from '../../lib/safety/checklist';
import { readSafetyItems } from '../../services/db/safety';
import { useBoat } from '../../store/boat';

/** The gear of every zone; undefined until it is read. */
export function useSafetyItems() {
  const stored = useRecords('safety', readSafetyItems);
  const persons = useBoat()?.personsAboard ?? 1;
  return stored && wholeList(stored, persons, (id) => t(`safety.gear.${id}.label`));
}
