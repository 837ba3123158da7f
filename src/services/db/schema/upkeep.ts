export const UPKEEP_TABLES = `
  CREATE TABLE safetyItems (
    id TEXT PRIMARY KEY, zone TEXT NOT NULL, category TEXT NOT NULL, label TEXT NOT NULL, required INTEGER NOT NULL,
    quantity INTEGER NOT NULL, checked INTEGER NOT NULL, expiresOn TEXT, custom INTEGER NOT NULL
  );
  CREATE TABLE maintenanceTasks (
    id TEXT PRIMARY KEY, category TEXT NOT NULL, title TEXT NOT NULL, intervalDays INTEGER, intervalHours REAL,
    lastDoneOn TEXT, lastDoneHours REAL, givenOn TEXT, givenHours REAL
  );
  CREATE TABLE serviceRecords (
    id TEXT PRIMARY KEY, taskId TEXT NOT NULL REFERENCES maintenanceTasks ON DELETE CASCADE, doneOn TEXT NOT NULL,
    engineHours REAL, cost REAL, notes TEXT, attachments TEXT NOT NULL
  );
  CREATE INDEX serviceRecordsByDay ON serviceRecords (taskId, doneOn);
  CREATE TABLE engineMeter (id TEXT PRIMARY KEY, hours REAL NOT NULL, updatedAt INTEGER NOT NULL);
`;
