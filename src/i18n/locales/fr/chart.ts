import type { Translation } from '../../Translation';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {
  search: 'Chercher un port',
  settings: 'Réglages',
  destination: {
    harbours: 'Ports',
    tides: 'Marées',
    anchorages: 'Mouillages',
    passage: 'Traversée',
  },
  slider: {
    label: 'Heure affichée sur la carte',
    chooseDate: '{{date}}. Choisir une date',
  },
  cluster: {
    withStates:
      '{{name}}, groupe de {{total}} ports. Ouverts\u00a0: {{open}}. Fermés\u00a0: {{closed}}.',
    withoutStates: '{{name}}, groupe de {{total}} ports',
  },
  anchorage: {
    single: 'Mouillage\u00a0: {{name}}',
    cluster: 'Groupe de {{total}} mouillages',
  },
  choice: {
    harbour: 'Choisir un port',
    anchorage: 'Choisir un mouillage',
  },
  locate: {
    button: 'Afficher ma position',
    position: 'Votre dernière position',
    denied: 'Autorisez Halftide à utiliser votre position dans les réglages de l’appareil.',
    unavailable: 'Pas encore de position. Réessayez à ciel ouvert.',
    outsideChart: 'Vous êtes hors de la zone couverte par la carte.',
  },
};
