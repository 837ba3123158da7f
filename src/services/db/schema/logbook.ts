export const LOGBOOK_TABLES = `
  CREATE TABLE passages (
    id TEXT PRIMARY KEY, skipper TEXT NOT NULL, crew TEXT NOT NULL, departurePort TEXT NOT NULL,
    destinationPort TEXT NOT NULL, startedAt INTEGER NOT NULL, startedOn TEXT NOT NULL, closedAt INTEGER,
    closedOn TEXT, status TEXT NOT NULL
  );
  CREATE TABLE logEntries (
    id TEXT PRIMARY KEY, passageId TEXT REFERENCES passages ON DELETE CASCADE, t INTEGER NOT NULL,
    utcOffsetMin INTEGER NOT NULL, lat REAL, lon REAL, accuracyM REAL, cogDeg REAL, sogKn REAL, pressureHpa REAL,
    note TEXT, kind TEXT NOT NULL
  );
  CREATE INDEX logEntriesInOrder ON logEntries (passageId, t);
  CREATE TABLE mobEvents (
    id TEXT PRIMARY KEY, t INTEGER NOT NULL, utcOffsetMin INTEGER NOT NULL, lat REAL, lon REAL, fixT INTEGER,
    accuracyM REAL, cogDeg REAL, sogKn REAL, pressureHpa REAL, endedAt INTEGER
  );
`;
