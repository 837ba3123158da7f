export const ANCHOR_TABLES = `
  CREATE TABLE anchorSessions (
    id TEXT PRIMARY KEY, droppedAt INTEGER NOT NULL, armedAt INTEGER, endedAt INTEGER, state TEXT NOT NULL,
    anchorLat REAL NOT NULL, anchorLon REAL NOT NULL, rodeM REAL NOT NULL, depthM REAL NOT NULL,
    bowHeightM REAL NOT NULL, lengthM REAL NOT NULL, marginM REAL NOT NULL, radiusM REAL NOT NULL, sector TEXT,
    alarmSound TEXT NOT NULL, soundedAt INTEGER, furthestM REAL NOT NULL, note TEXT NOT NULL, previousId TEXT
  );
  CREATE INDEX anchorSessionsByEnd ON anchorSessions (endedAt);
  CREATE TABLE anchorEvents (
    sessionId TEXT NOT NULL REFERENCES anchorSessions ON DELETE CASCADE, t INTEGER NOT NULL, json TEXT NOT NULL
  );
  CREATE INDEX anchorEventsInOrder ON anchorEvents (sessionId, t);
  CREATE TABLE anchorTrails (
    sessionId TEXT PRIMARY KEY REFERENCES anchorSessions ON DELETE CASCADE, json TEXT NOT NULL
  );
`;
