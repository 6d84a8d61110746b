import type { Translation } from '../../Translation';
import type { tides as english } from '../en/tides';

export const tides: Translation<typeof english> = {};
