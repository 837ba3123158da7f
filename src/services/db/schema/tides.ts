export const TIDES_TABLES = '';
