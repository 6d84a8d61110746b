export const ANCHORAGE_TABLES_V1 = '';
