import type { Translation } from '../../Translation';
import type { subscription as english } from '../en/subscription';

export const subscription: Translation<typeof english> = {
  title: 'Abonnement',
  subscribe: 'Neem een jaarabonnement',
  restore: 'Aankoop herstellen',
  prompt: {
    title: 'Abonneer je om tijden te zien',
    trialEnded:
      'Je gratis proefperiode is voorbij. De kaart, hoogtes en telefoonnummers blijven beschikbaar.',
    subscriptionEnded:
      'Je abonnement is afgelopen. De kaart, hoogtes en telefoonnummers blijven beschikbaar.',
  },
  gatedError: {
    title: 'De tijden konden niet worden berekend',
    message:
      'Gebruik de officiële getijtafels en bel het havenkantoor. Gegevens bijwerken in Instellingen kan dit oplossen.',
  },
  notice: {
    trial: 'Proefperiode eindigt {{end}}',
    trialDetail: 'Abonneer je om tijden en getijden te blijven zien.',
    active: 'Abonnement loopt {{end}} af',
    activeDetail:
      'Tijden en getijden zijn dan verborgen, tenzij het wordt verlengd terwijl je bereik hebt.',
    today: 'vandaag om {{time}}',
    tomorrow: 'morgen om {{time}}',
  },
  status: {
    trial: 'Gratis proefperiode',
    active: 'Geabonneerd',
    trialEnded: 'Proefperiode voorbij',
    subscriptionEnded: 'Abonnement afgelopen',
    until: 'Tot {{date}} om {{time}}',
    hidden: 'Tijden en getijden zijn verborgen',
  },
  screen: {
    headline: 'Elk tij, het hele jaar',
    activeHeadline: 'Klaar om te varen',
    purchase: 'Abonneer je voor {{price}} per jaar',
    loadingPrice: 'Prijs opvragen bij de store',
    renewal:
      'Betaling via je store-account. Wordt elk jaar verlengd, tenzij je minstens 24 uur voor het einde opzegt.',
    manage: 'Abonnement beheren',
    terms: 'Voorwaarden',
    privacy: 'Privacy',
    linkFailed: 'De link kon niet worden geopend.',
  },
  benefits: {
    windows: {
      title: 'Vensters voor jouw diepgang',
      detail: 'Sluizen, deuren, drempels en droogvallende havens',
    },
    anchor: { title: 'Water onder je kiel', detail: 'Wanneer je vastloopt en weer vlot komt' },
    tides: {
      title: 'Getijtafels voor elke datum',
      detail: 'Met coëfficiënten, meldingen en widgets',
    },
    offline: { title: 'Geen bereik nodig', detail: 'Geen account, reclame of trackers' },
  },
  outcome: {
    purchased: 'Bedankt. Je hebt een jaar lang alle tijden en getijden.',
    restored: 'Je abonnement is hersteld.',
    nothingToRestore: 'Dit store-account heeft geen lopend abonnement.',
    cancelled: 'Geannuleerd. Er is niets afgeschreven of gewijzigd.',
    pending:
      'De aankoop wacht op bevestiging. Je abonnement begint zodra de store de aankoop bevestigt.',
    refused:
      'De store heeft het verzoek geweigerd. Er is niets gewijzigd. Controleer je account en betaalmethode.',
    unreachable: 'De store is niet bereikbaar. Probeer het opnieuw als je bereik hebt.',
    unsupported:
      'Aankopen zijn op dit apparaat nog niet mogelijk. De kaart, hoogtes en telefoonnummers blijven gratis.',
    saveFailed:
      'Je abonnement kon niet worden opgeslagen. Maak opslag vrij en kies dan Aankoop herstellen.',
  },
};
