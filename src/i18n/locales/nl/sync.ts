import type { Translation } from '../../Translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {};
