export type Boat = {
  name: string;
  lengthM: number;
  bowHeightM: number;
  draughtM: number | null;
  callSign: string | null;
  /** Nine digits. */
  mmsi: string | null;
  personsAboard: number;
  ownerName: string | null;
  ownerEmail: string | null;
};
