import type { Translation } from '../../Translation';
import type { figures as english } from '../en/figures';

export const figures: Translation<typeof english> = {};
