import type { Translation } from '../../Translation';
import type { accuracy as english } from '../en/accuracy';

export const accuracy: Translation<typeof english> = {};
