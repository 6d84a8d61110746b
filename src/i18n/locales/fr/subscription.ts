import type { Translation } from '../../Translation';
import type { subscription as english } from '../en/subscription';

export const subscription: Translation<typeof english> = {
  title: 'Abonnement',
  subscribe: 'S’abonner pour un an',
  restore: 'Restaurer l’achat',
  prompt: {
    title: 'Abonnez-vous pour voir les horaires',
    trialEnded:
      'Votre essai gratuit est terminé. La carte, les cotes et les numéros restent disponibles.',
    subscriptionEnded:
      'Votre abonnement est terminé. La carte, les cotes et les numéros restent disponibles.',
  },
  gatedError: {
    title: 'Impossible de calculer les horaires',
    message:
      'Consultez l’annuaire officiel des marées et appelez la capitainerie. Une mise à jour des données dans Réglages peut y remédier.',
  },
  notice: {
    trial: 'Fin de l’essai {{end}}',
    trialDetail: 'Abonnez-vous pour garder horaires et marées.',
    active: 'L’abonnement expire {{end}}',
    activeDetail: 'Sans renouvellement à portée de réseau, horaires et marées seront masqués.',
    today: 'aujourd’hui à {{time}}',
    tomorrow: 'demain à {{time}}',
  },
  status: {
    trial: 'Essai gratuit',
    active: 'Abonnement actif',
    trialEnded: 'Essai terminé',
    subscriptionEnded: 'Abonnement terminé',
    until: 'Jusqu’au {{date}} à {{time}}',
    hidden: 'Horaires et marées sont masqués',
  },
  screen: {
    headline: 'Chaque marée, toute l’année',
    activeHeadline: 'Vous êtes paré',
    purchase: 'S’abonner pour {{price}} par an',
    loadingPrice: 'Demande du prix à la boutique',
    renewal:
      'Débité sur votre compte de la boutique. Renouvelé chaque année, sauf résiliation au moins 24 heures avant l’échéance.',
    manage: 'Gérer l’abonnement',
    terms: 'Conditions d’utilisation',
    privacy: 'Confidentialité',
    linkFailed: 'Impossible d’ouvrir le lien.',
  },
  benefits: {
    windows: {
      title: 'Les créneaux de votre bateau',
      detail: 'Écluses, portes, seuils et ports d’échouage',
    },
    anchor: {
      title: 'L’eau sous votre quille',
      detail: 'Quand vous touchez, quand vous déséchouez',
    },
    tides: { title: 'Les marées à toute date', detail: 'Avec coefficients, alertes et widgets' },
    offline: { title: 'Même sans réseau', detail: 'Sans compte, publicité ni traceur' },
  },
  outcome: {
    purchased: 'Merci. Horaires et marées sont à vous pour un an.',
    restored: 'Votre abonnement est restauré.',
    nothingToRestore: 'Ce compte n’a aucun abonnement en cours.',
    cancelled: 'Annulé. Rien n’a été débité ni modifié.',
    pending:
      'L’achat attend une confirmation. Votre abonnement commencera dès que la boutique l’aura confirmé.',
    refused:
      'La boutique a refusé la demande. Rien n’a été modifié. Vérifiez votre compte et votre moyen de paiement.',
    unreachable: 'La boutique est injoignable. Réessayez quand vous aurez du réseau.',
    unsupported:
      'Les achats ne sont pas encore disponibles sur cet appareil. La carte, les cotes et les numéros restent gratuits.',
    saveFailed:
      'Impossible d’enregistrer l’abonnement. Libérez de l’espace, puis choisissez Restaurer l’achat.',
  },
};
