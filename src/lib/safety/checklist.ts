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

export const SOON_DAYS = 30;

/** Gear is good on its last day. */
export function expiryOf({ expiresOn }: Pick<SafetyItem, 'expiresOn'>, today: Day) {
  if (!expiresOn) return 'undated';
  if (today > expiresOn) return 'expired';
  return daysBetween(today, expiresOn) <= SOON_DAYS ? 'soon' : 'inDate';
}

export const expiredAmong = (items: readonly SafetyItem[], today: Day) =>
  items.filter((item) => expiryOf(item, today) === 'expired');

/** Each zone includes those before it. */
export const zonesUpTo = (zone: Zone) => ZONES.slice(0, ZONES.indexOf(zone) + 1);

/** Every standard item, as the skipper left it or else untouched, and then the skipper's own. */
export function wholeList(stored: readonly SafetyItem[], persons: number, labelOf: (id: GearId) => string) {
  const touched = keyBy(stored, 'id');
  const standard = STANDARD_GEAR.map(({ id, zone, category = 'other', count = 1, optional }): SafetyItem => ({
    quantity: count === 'perPerson' ? persons : count,
    checked: false,
    expiresOn: null,
    ...touched[id],
    id,
    zone,
    category,
    label: labelOf(id),
    required: !optional,
    custom: false,
  }));
  return [...standard, ...stored.filter((item) => item.custom)];
}

/** A required item is ready when it is ticked, there is at least one, and it has not expired. */
export function tallyFor(zone: Zone, items: readonly SafetyItem[], today: Day) {
  const required = items.filter((item) => item.required && zonesUpTo(zone).includes(item.zone));
  const ready = required.filter(
    (item) => item.checked && item.quantity > 0 && expiryOf(item, today) !== 'expired',
  );
  return { ready: ready.length, required: required.length };
}
