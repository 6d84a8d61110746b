import type { Translation } from '../../Translation';
import type { drawings as english } from '../en/drawings';

export const drawings: Translation<typeof english> = {
  curve: {
    heightNeeded: '{{height}} nodig',
    lowWater: 'LW {{height}}',
    scrubHint: 'Pas aan om het getij op een ander tijdstip te lezen.',
  },
};
