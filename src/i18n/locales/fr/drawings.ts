import type { Translation } from '../../Translation';
import type { drawings as english } from '../en/drawings';

export const drawings: Translation<typeof english> = {
  curve: {
    heightNeeded: '{{height}} requis',
    lowWater: 'BM {{height}}',
    scrubHint: 'Ajustez pour lire la marée à une autre heure.',
  },
};
