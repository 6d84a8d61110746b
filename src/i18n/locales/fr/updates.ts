import type { Translation } from '../../Translation';
import type { updates as english } from '../en/updates';

export const updates: Translation<typeof english> = {
  title: 'Données des ports et marées',
  dataDate: 'Données du',
  lastCheck: 'Dernière vérification',
  never: 'Jamais',
  checkNow: 'Vérifier maintenant',
  checking: 'Vérification…',
  footer:
    'Halftide cherche de nouveaux horaires d’écluse et fiches de port une fois par jour, s’il y a du réseau. Vos propres données sont conservées.',
  result: {
    updated: 'Données du {{date}} installées',
    upToDate: 'Les données sont à jour',
    failed: 'Mise à jour impossible\u00a0; données du {{date}} conservées',
  },
};
