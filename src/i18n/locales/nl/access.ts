import type { Translation } from '../../Translation';
import type { access as english } from '../en/access';

export const access: Translation<typeof english> = {};
