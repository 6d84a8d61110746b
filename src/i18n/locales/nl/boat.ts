import type { Translation } from '../../Translation';
import type { boat as english } from '../en/boat';

export const boat: Translation<typeof english> = {};
