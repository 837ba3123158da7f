export type Track = {
  id: string;
  name: string;
  startedAt: number;
  endedAt: number | null;
  distanceNm: number;
  state: 'recording' | 'saved';
};
