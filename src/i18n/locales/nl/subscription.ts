import type { Translation } from '../../Translation';
import type { subscription as english } from '../en/subscription';

export const subscription: Translation<typeof english> = {};
