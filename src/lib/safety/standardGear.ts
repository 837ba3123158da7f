export const ZONES = ['basic', 'coastal', 'offshore', 'ocean'] as const;
export type Zone = (typeof ZONES)[number];

export const GEAR_CATEGORIES = ['pyro', 'lifejacket', 'liferaft', 'other'] as const;
export type GearCategory = (typeof GEAR_CATEGORIES)[number];

type Listed<Id> = {
  id: Id;
  zone: Zone;
  category?: GearCategory;
  count?: number | 'perPerson';
  /** Where fewer than `count` may do. */
  least?: number;
  optional?: boolean;
};

const listed = <Id extends string>(...gear: Listed<Id>[]) => gear;

/**
 * French Division 240, articles 240-2.03 to 240-2.06, as they stood in September 2026. Rockets, smoke and the mirror
 * are no longer in it, and are offered as optional. The ids are stored, so they never change.
 */
export const STANDARD_GEAR = listed(
  { id: 'lifejackets', zone: 'basic', category: 'lifejacket', count: 'perPerson' },
  { id: 'light', zone: 'basic' },
  { id: 'extinguisher', zone: 'basic' },
  { id: 'bailer', zone: 'basic' },
  { id: 'towline', zone: 'basic' },
  { id: 'anchor', zone: 'basic' },
  { id: 'tideTimes', zone: 'basic' },
  { id: 'flag', zone: 'basic' },

  { id: 'lifebuoy', zone: 'coastal' },
  { id: 'handFlares', zone: 'coastal', category: 'pyro', count: 3 },
  { id: 'compass', zone: 'coastal' },
  { id: 'charts', zone: 'coastal' },
  { id: 'colregs', zone: 'coastal' },
  { id: 'buoyage', zone: 'coastal' },
  { id: 'mirror', zone: 'coastal', optional: true },

  { id: 'fixedVhf', zone: 'offshore' },
  { id: 'liferaft', zone: 'offshore', category: 'liferaft' },
  { id: 'plotting', zone: 'offshore' },
  { id: 'lightList', zone: 'offshore' },
  { id: 'logbook', zone: 'offshore' },
  { id: 'forecasts', zone: 'offshore' },
  { id: 'harnesses', zone: 'offshore', count: 'perPerson', least: 1 },
  { id: 'firstAid', zone: 'offshore' },
  { id: 'searchlight', zone: 'offshore' },
  { id: 'rockets', zone: 'offshore', category: 'pyro', optional: true },
  { id: 'smoke', zone: 'offshore', category: 'pyro', optional: true },

  { id: 'epirb', zone: 'ocean' },
  { id: 'handheldVhf', zone: 'ocean' },
  { id: 'satellite', zone: 'ocean', optional: true },
);
export type GearId = (typeof STANDARD_GEAR)[number]['id'];

/** A zone raises the grade of these, and adds no second item. */
export const GRADES = {
  basic: { level: 50, raft: 'offshore' },
  coastal: { level: 100, raft: 'offshore' },
  offshore: { level: 150, raft: 'offshore' },
  ocean: { level: 150, raft: 'ocean' },
} as const;
