import type { Translation } from '../../Translation';
import type { anchorages as english } from '../en/anchorages';

export const anchorages: Translation<typeof english> = {};
