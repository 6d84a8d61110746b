export const HARBOUR_TABLES_V1 = '';
