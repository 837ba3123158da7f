/** Why tiles could not be had. Each kind has its sentence in the catalogue. */
export type ChartFault =
  | { kind: 'unreachable' | 'page' | 'notPicture' | 'vectorServer' | 'forbidden' | 'noAddress' }
  | { kind: 'notMbtiles' | 'damaged' | 'vectorFile' | 'noTiles' }
  | { kind: 'nearlyFull' | 'interrupted' | 'lost' | 'lostFile' }
  | { kind: 'busy' | 'refused' | 'serverError'; status: number }
  | { kind: 'tooManyTiles'; limit: number }
  | { kind: 'tooLargeForBrowser'; limitBytes: number }
  | { kind: 'noRoom'; neededBytes: number; freeBytes: number }
  | { kind: 'storage'; cause: string };

export class ChartError extends Error {
  constructor(readonly fault: ChartFault) {
    super(fault.kind);
  }
}

export const faultOf = (error: unknown): ChartFault =>
  error instanceof ChartError
    ? error.fault
    : { kind: 'storage', cause: error instanceof Error ? error.message : String(error) };
