import type { Translation } from '../../Translation';
import type { widgets as english } from '../en/widgets';

export const widgets: Translation<typeof english> = {
  closes: 'Sluit om',
  closesAbout: 'Sluit ca.',
  countdown: { left: 'nog {{duration}}', in: 'over {{duration}}' },
  message: {
    locked: 'Abonnement nodig',
    noFavourites: 'Maak een haven favoriet',
    outdated: 'Open Halftide om bij te werken',
  },
  title: 'Widgets en horloge',
  preview: {
    small: 'Kleine widget: {{text}}',
    medium: 'Middelgrote widget: {{text}}',
    watch: 'Horloge: {{text}}',
    errorTitle: 'De widgets konden niet worden bijgewerkt',
    errorMessage:
      'Vertrouw er voorlopig niet op. Controleer je vrije opslag en tik om het opnieuw te proberen.',
  },
  favourites: {
    shown: 'Op de widget',
    others: 'Andere favorieten',
    footer:
      'De kleine widget en de wijzerplaat tonen de eerste. De tijden gelden voor de diepgang met de kiel omlaag.',
    moveUp: '{{name}} omhoog',
    moveDown: '{{name}} omlaag',
    emptyTitle: 'Nog geen favorieten',
    emptyMessage:
      'Geef maximaal drie havens een ster om hun volgende venster te zien zonder de app te openen.',
    choose: 'Havens kiezen',
  },
  instructions: {
    title: 'Zo voeg je hem toe',
    homeScreen: 'Beginscherm',
    homeScreenIos:
      'Houd je vinger op het beginscherm, tik op Wijzig, dan op Voeg widget toe, en zoek Halftide.',
    homeScreenAndroid:
      'Houd je vinger op het startscherm, tik op Widgets en zoek Halftide. Maak hem smal voor één haven of breed voor drie.',
    lockScreen: 'Toegangsscherm',
    lockScreenIos:
      'Houd je vinger op het toegangsscherm, tik op Pas aan en dan op het vak onder de klok.',
    watch: 'Apple Watch',
    watchIos:
      'Installeer Halftide via de Watch-app op je iPhone. Houd daarna je vinger op de wijzerplaat, tik op Wijzig en kies een complicatie.',
  },
};
