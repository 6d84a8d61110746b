import type { Translation } from '../../Translation';
import type { widgets as english } from '../en/widgets';

export const widgets: Translation<typeof english> = {
  closes: 'Ferme à',
  closesAbout: 'Ferme vers',
  countdown: { left: 'encore {{duration}}', in: 'dans {{duration}}' },
  message: {
    locked: 'Abonnement requis',
    noFavourites: 'Ajoutez un port aux favoris',
    outdated: 'Ouvrez Halftide pour actualiser',
  },
  title: 'Widgets et montre',
  preview: {
    small: 'Petit widget\u00a0: {{text}}',
    medium: 'Widget moyen\u00a0: {{text}}',
    watch: 'Montre\u00a0: {{text}}',
    errorTitle: 'Les widgets n’ont pas pu être actualisés',
    errorMessage:
      'Ne vous y fiez pas pour l’instant. Vérifiez l’espace libre, puis touchez pour réessayer.',
  },
  favourites: {
    shown: 'Sur le widget',
    others: 'Autres favoris',
    footer:
      'Le petit widget et le cadran affichent le premier. Les horaires valent pour le tirant d’eau quille basse.',
    moveUp: 'Monter {{name}}',
    moveDown: 'Descendre {{name}}',
    emptyTitle: 'Aucun favori',
    emptyMessage:
      'Mettez jusqu’à trois ports en favoris pour voir leur prochain créneau sans ouvrir l’application.',
    choose: 'Choisir des ports',
  },
  instructions: {
    title: 'Comment l’ajouter',
    homeScreen: 'Écran d’accueil',
    homeScreenIos:
      'Maintenez le doigt sur l’écran d’accueil, touchez Modifier, puis Ajouter un widget, et cherchez Halftide.',
    homeScreenAndroid:
      'Appuyez longuement sur l’écran d’accueil, touchez Widgets et cherchez Halftide. Étroit, il affiche un port\u00a0; large, il en affiche trois.',
    lockScreen: 'Écran verrouillé',
    lockScreenIos:
      'Maintenez le doigt sur l’écran verrouillé, touchez Personnaliser, puis la zone sous l’heure.',
    watch: 'Apple Watch',
    watchIos:
      'Installez Halftide depuis l’app Watch de votre iPhone. Maintenez ensuite le doigt sur le cadran, touchez Modifier et choisissez une complication.',
  },
};
