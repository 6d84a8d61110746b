import type { Translation } from '../../Translation';
import type { allowance as english } from '../en/allowance';

export const allowance: Translation<typeof english> = {};
