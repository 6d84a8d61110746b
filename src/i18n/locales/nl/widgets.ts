import type { Translation } from '../../Translation';
import type { widgets as english } from '../en/widgets';

export const widgets: Translation<typeof english> = {};
