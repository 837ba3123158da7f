export const COMMON_TABLES = `
  CREATE TABLE boatProfile (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, lengthM REAL NOT NULL, bowHeightM REAL NOT NULL, draughtM REAL,
    callSign TEXT, mmsi TEXT, personsAboard INTEGER NOT NULL, ownerName TEXT, ownerEmail TEXT
  );
  CREATE TABLE trackPoints (
    id INTEGER PRIMARY KEY, parentId TEXT NOT NULL, parentType TEXT NOT NULL, t INTEGER NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, accuracyM REAL NOT NULL, sogKn REAL, cogDeg REAL
  );
  CREATE UNIQUE INDEX trackPointsInOrder ON trackPoints (parentId, t);
  CREATE TABLE runningState (name TEXT PRIMARY KEY, json TEXT NOT NULL);
`;
