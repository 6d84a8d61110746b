import type { Translation } from '../../Translation';
import type { passages as english } from '../en/passages';

export const passages: Translation<typeof english> = {};
