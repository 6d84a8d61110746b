import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  action: {
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    continue: 'Continuer',
    delete: 'Supprimer',
    done: 'Terminé',
    edit: 'Modifier',
    retry: 'Réessayer',
    save: 'Enregistrer',
  },
  now: 'Maintenant',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  loading: 'Chargement',
  timesInZone: 'Heures en {{zone}}',
  duration: {
    minutes: '{{minutes}}\u00a0min',
    hours: '{{hours}}\u00a0h\u00a0{{minutes}}',
    days: '{{days}}\u00a0j {{hours}}\u00a0h',
  },
  region: {
    channel_fr: 'Manche',
    atlantic_fr: 'Atlantique',
    belgium: 'Belgique',
    netherlands: 'Pays-Bas',
    channel_islands: 'Îles Anglo-Normandes',
  },
  allRegions: 'Toutes les régions',
  field: {
    required: 'Saisissez une valeur.',
    notNumber: 'Saisissez un nombre, par exemple {{example}}.',
    notTime: 'Saisissez une heure, par exemple 08:45.',
    outOfRange: 'Saisissez une valeur de {{min}} à {{max}}.',
    range: '{{min}} à {{max}}',
    decrease: 'Diminuer\u00a0: {{label}}',
    increase: 'Augmenter\u00a0: {{label}}',
  },
  discard: {
    title: 'Abandonner les modifications\u00a0?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  calendar: {
    title: 'Choisir une date',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    earlierYears: 'Années précédentes',
    laterYears: 'Années suivantes',
    chooseMonth: '{{month}}. Choisir le mois et l’année',
  },
  error: {
    saveFailed: 'Enregistrement impossible. Rien n’a changé. Vérifiez l’espace libre et réessayez.',
    title: 'Un problème est survenu',
    message: 'Votre bateau et vos lieux enregistrés sont intacts. Réessayez.',
    storageTitle: 'Halftide ne peut pas ouvrir ses données',
    storageMessage:
      'Rien n’a été supprimé. Libérez de l’espace, fermez toute autre copie de Halftide, puis réessayez.',
    notFoundTitle: 'Page introuvable',
    notFoundMessage: 'Ce lien ne mène à aucune page de Halftide.',
    goToChart: 'Aller à la carte',
  },
};
