export const TIDE_TABLES_V1 = '';
