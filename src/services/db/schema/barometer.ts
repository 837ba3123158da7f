export const BAROMETER_TABLES = `
  CREATE TABLE pressureReadings (
    t INTEGER NOT NULL, source TEXT NOT NULL, hPa REAL NOT NULL, PRIMARY KEY (t, source)
  );
`;
