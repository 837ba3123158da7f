import keyBy from 'lodash/keyBy';
import { daysBetween, type Day } from '../calendar/day';
import { STANDARD_GEAR, ZONES, type GearCategory, type GearId, type Zone } from './standardGear';

export type SafetyItem = {
  id: string;
  /** The first zone that needs it. */
  zone: Zone;
  category: GearCategory;
  label: string;
  required: boolean;
  quantity: number;
  checked: boolean;
  expiresOn: Day | null;
  custom: boolean;
};

/** `least` is the quantity that the rules ask of this boat and crew. It is worked out, and never stored. */
export type ListedItem = SafetyItem & { least: number };

export const SOON_DAYS = 30;

/** Gear is good on its last day. */
export function expiryOf({ expiresOn }: Pick<SafetyItem, 'expiresOn'>, today: Day) {
  if (!expiresOn) return 'undated';
  if (today > expiresOn) return 'expired';
  return daysBetween(today, expiresOn) <= SOON_DAYS ? 'soon' : 'inDate';
}

export const expiredAmong = <Item extends SafetyItem>(items: readonly Item[], today: Day) =>
  items.filter((item) => expiryOf(item, today) === 'expired');

/** Each zone includes those before it. */
export const zonesUpTo = (zone: Zone) => ZONES.slice(0, ZONES.indexOf(zone) + 1);

/** Every standard item, as the skipper left it or else untouched, and then the skipper's own. */
export function wholeList(
  stored: readonly SafetyItem[],
  persons: number,
  labelOf: (id: GearId) => string,
): ListedItem[] {
  const touched = keyBy(stored, 'id');
  const standard = STANDARD_GEAR.map(({ id, zone, category = 'other', count = 1, least, optional }) => {
    const usual = count === 'perPerson' ? persons : count;
    const { quantity = usual, checked = false, expiresOn = null } = touched[id] ?? {};
    const rules = { required: !optional, least: optional ? 0 : (least ?? usual), custom: false };
    return { id, zone, category, label: labelOf(id), quantity, checked, expiresOn, ...rules };
  });
  return [...standard, ...stored.filter((item) => item.custom).map((item) => ({ ...item, least: 0 }))];
}

/** A required item is ready when it is ticked, there are enough, and it has not expired. */
export function tallyFor(zone: Zone, items: readonly ListedItem[], today: Day) {
  const required = items.filter((item) => item.required && zonesUpTo(zone).includes(item.zone));
  const ready = required.filter(
    (item) => item.checked && item.quantity >= item.least && expiryOf(item, today) !== 'expired',
  );
  return { ready: ready.length, required: required.length };
}
