export const TIDES_TABLES = `
  CREATE TABLE ports (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, country TEXT NOT NULL, state TEXT, lat REAL NOT NULL, lon REAL NOT NULL,
    tz TEXT NOT NULL, datum TEXT NOT NULL, datumM REAL NOT NULL, meanSpringRangeM REAL NOT NULL,
    afterBrestMin INTEGER, credit TEXT NOT NULL, constituents TEXT NOT NULL
  );
`;
