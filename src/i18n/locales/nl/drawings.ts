import type { Translation } from '../../Translation';
import type { drawings as english } from '../en/drawings';

export const drawings: Translation<typeof english> = {};
