import type { Translation } from '../../Translation';
import type { updates as english } from '../en/updates';

export const updates: Translation<typeof english> = {};
