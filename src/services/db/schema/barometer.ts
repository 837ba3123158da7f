export const BAROMETER_TABLES = '';
