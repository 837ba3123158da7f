export const LOGBOOK_TABLES = '';
