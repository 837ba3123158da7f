import type { Day } from '../calendar/day';

export type CrewMember = { name: string; role: string | null };

export type PassagePlan = {
  skipper: string;
  crew: CrewMember[];
  departurePort: string;
  destinationPort: string;
};

/** `startedOn` and `closedOn` are the days as the phone then had them. */
export type Passage = PassagePlan & {
  id: string;
  status: 'open' | 'closed';
  startedAt: number;
  startedOn: Day;
  closedAt: number | null;
  closedOn: Day | null;
};

export const MOST_CREW = 30;

/** Ana (mate), Tom */
export const crewList = (crew: readonly CrewMember[]) =>
  crew.map(({ name, role }) => (role ? `${name} (${role})` : name)).join(', ');
