import type { Translation } from '../../Translation';
import type { harbours as english } from '../en/harbours';

export const harbours: Translation<typeof english> = {};
