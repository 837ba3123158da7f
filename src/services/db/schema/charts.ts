export const CHARTS_TABLES = '';
