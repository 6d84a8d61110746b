import type { Translation } from '../../Translation';
import type { tides as english } from '../en/tides';

export const tides: Translation<typeof english> = {
  title: 'Annuaire des marées',
  view: {
    day: 'Jour',
    month: 'Mois',
  },
  previousDay: 'Jour précédent',
  nextDay: 'Jour suivant',
  chooseDate: '{{date}}. Choisir une date',
  backToToday: 'Revenir à aujourd’hui',
  unknownPoint: {
    title: 'Pas de marée pour ce lieu',
    message: 'Ce lien désigne un point de référence que Halftide ne connaît pas.',
  },
  kind: {
    high: 'PM',
    low: 'BM',
  },
  kindName: {
    high: 'Pleine mer',
    low: 'Basse mer',
  },
  column: {
    time: 'Heure',
    height: 'Hauteur',
    range: 'Marnage',
    coefficient: 'Coef.',
  },
  range: 'marnage {{range}}',
  coefficient: 'coefficient {{coefficient}}',
  dayCoefficient: 'Coefficient {{first}}',
  dayCoefficients: 'Coefficients {{first}} et {{last}}',
  double: {
    high: 'Double pleine mer\u00a0: {{first}} et {{last}}',
    low: 'Double basse mer\u00a0: {{first}} et {{last}}',
  },
  stand: 'Longue étale\u00a0: {{times}}',
  datum: 'Hauteurs au-dessus du zéro des cartes',
  curve: {
    label: 'Courbe de marée du {{date}}',
    rising: '{{time}} {{height}}, montante',
    falling: '{{time}} {{height}}, descendante',
  },
  trend: {
    springs: 'Vives-eaux',
    neaps: 'Mortes-eaux',
    building: 'Vers les vives-eaux',
    easing: 'Vers les mortes-eaux',
    peak: 'Maximum {{date}}',
    trough: 'Minimum {{date}}',
    neapsMark: 'Morte-eau {{coefficient}}',
    springsMark: 'Vive-eau {{coefficient}}',
    scale: 'Coefficient {{coefficient}} sur une échelle de {{min}} à {{max}}',
  },
  sun: 'Lever du soleil {{sunrise}}, coucher {{sunset}}',
  moon: {
    new: 'Nouvelle lune',
    waxingCrescent: 'Premier croissant',
    firstQuarter: 'Premier quartier',
    waxingGibbous: 'Lune croissante',
    full: 'Pleine lune',
    waningGibbous: 'Lune décroissante',
    lastQuarter: 'Dernier quartier',
    waningCrescent: 'Dernier croissant',
  },
  month: {
    legend: 'Plus fort coefficient du jour',
    large: '{{coefficient}} et plus',
  },
  picker: {
    title: 'Point de référence',
    open: 'Choisir un point de référence',
    search: 'Rechercher par nom',
    recent: 'Récents',
    nearest: 'Les plus proches',
    distance: '{{distance}} M',
    locate: 'Voir les plus proches',
    denied:
      'Halftide n’a pas accès à votre position. Autorisez-la dans les réglages ou cherchez par nom.',
    unavailable: 'Pas encore de position. Réessayez ou cherchez par nom.',
    emptyTitle: 'Aucun point de référence',
    emptyMessage: 'Essayez un grand port voisin ou une autre région.',
    showAll: 'Tout afficher',
  },
};
