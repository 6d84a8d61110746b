import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  progress: 'Étape {{step}} sur {{total}}',
  caution: {
    title: 'Avant d’appareiller',
    subtitle: 'Halftide est une aide à la préparation, pas un document nautique.',
    accept: 'J’ai compris',
    drawing: {
      predicted: 'Prévu',
      actual: 'Le jour même',
      description:
        'Un bateau flotte sur une eau plus basse que le niveau prévu, la quille près du fond.',
    },
    weather: {
      title: 'La météo change le niveau',
      detail: 'Hautes pressions, vent et houle peuvent laisser bien moins d’eau que prévu.',
    },
    harbours: {
      title: 'Les ports changent',
      detail:
        'Les chenaux s’envasent, les portes tombent en panne. Cotes et règles viennent de sources publiques, non confirmées par les ports.',
    },
    skipper: {
      title: 'Vous êtes chef de bord',
      detail:
        'Consultez toujours l’annuaire des marées et les cartes officiels, et appelez la capitainerie.',
    },
  },
  boat: {
    title: 'Quel tirant d’eau\u00a0?',
    subtitle: 'Tous vos créneaux en dépendent.',
    useUnit: { m: 'En mètres', ft: 'En pieds' },
    askAgain: 'Votre bateau enregistré est illisible. Merci de le saisir à nouveau.',
    footer: 'Vous pourrez les modifier dans Réglages.',
  },
  trial: {
    title: 'Trois jours offerts',
    subtitle: 'Sans moyen de paiement, rien à résilier.',
    drawingDescription: 'Un voilier franchit un seuil avec de l’eau sous la quille.',
    start: 'Commencer l’essai gratuit',
    footer:
      'Ensuite, horaires et marées demandent un abonnement annuel. La carte, les cotes et les numéros restent gratuits.',
  },
};
