import type { Translation } from '../../Translation';
import type { coastline as english } from '../en/coastline';

export const coastline: Translation<typeof english> = {};
