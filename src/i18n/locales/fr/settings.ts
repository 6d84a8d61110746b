import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  boat: {
    title: 'Bateau',
    allowance: 'Décote',
    noAllowance: 'Aucune',
    footer:
      'Une décote retire de l’eau à toutes les profondeurs pendant 24 heures, par hautes pressions ou marégraphe bas.',
  },
  display: {
    title: 'Affichage',
    language: 'Langue',
    units: 'Profondeurs et hauteurs',
    theme: 'Apparence',
    footer:
      'Nuit affiche en rouge sur noir pour préserver votre vision nocturne. Les pieds sont arrondis vers moins d’eau.',
  },
  unit: { m: 'Mètres', ft: 'Pieds' },
  theme: { system: 'Auto', light: 'Clair', dark: 'Sombre', night: 'Nuit' },
  systemLanguage: 'Celle de l’appareil',
  glance: { title: 'D’un coup d’œil', alerts: 'Alertes', widgets: 'Widgets et montre' },
  syncTitle: 'Mouillages',
  about: {
    title: 'À propos',
    caution: 'Avertissement',
    accuracy: 'Précision des marées',
    version: 'Halftide {{version}}',
    tagline: 'Une aide à la préparation, pas un document nautique.',
  },
  sources: {
    title: 'Sources et licences',
    tides: 'Marées',
    tidesFooter:
      'Halftide tire ses propres prédictions de ces sources. Ce ne sont pas des annuaires officiels et aucun de ces organismes ne les cautionne.',
    ticon: 'Composantes harmoniques des marégraphes, modifiées',
    eot: 'Modèle de marée, utilisé entre les marégraphes',
    shom: 'Niveaux de référence et mesures en France',
    rijkswaterstaat: 'Mesures et annuaires aux Pays-Bas',
    nsgi: 'Zéro des cartes aux Pays-Bas',
    harbours: 'Ports',
    harboursText:
      'Cotes, règles et numéros ont été compilés par un modèle de langage à partir de pages publiques de ports, d’administrations, de guides et de plaisanciers. Aucun port ne les a confirmés. Chaque fiche indique sa source, son année et sa fiabilité.',
    chart: 'Carte',
    chartFooter: 'La carte ne montre ni sondes ni dangers. Ne l’utilisez pas pour naviguer.',
    openStreetMap: 'Trait de côte et estrans',
    cbs: 'Eaux intérieures néerlandaises',
    ign: 'Rivières françaises',
    geoNames: 'Noms des villes',
    naturalEarth: 'Terres environnantes, domaine public',
    software: 'Police et logiciels',
    licences: 'Licences des logiciels',
    licence: 'Licence',
  },
  privacy: {
    title: 'Confidentialité',
    summary: 'Halftide ne collecte aucune donnée',
    summaryDetail: 'Ni compte, ni publicité, ni traceur, ni rapport de plantage.',
    device: {
      title: 'Sur votre appareil',
      detail:
        'Bateau, favoris, alertes et vos propres données de port restent ici, et dans la sauvegarde de l’appareil si vous en avez une.',
    },
    location: {
      title: 'Votre position',
      detail:
        'Lue seulement quand l’app est ouverte et avec votre accord, pour vous situer sur la carte, trouver les ports et points de référence les plus proches, et placer un mouillage ou votre propre port. Elle n’est conservée qu’avec celui que vous enregistrez.',
    },
    cloud: {
      title: 'Votre compte cloud',
      detail:
        'Les mouillages se synchronisent par votre propre iCloud ou Google Drive. Nous ne pouvons pas les lire.',
    },
    updates: {
      title: 'Mises à jour des données',
      detail:
        'Halftide demande les nouvelles fiches à son serveur au plus une fois par jour, ou à votre demande. Aucun identifiant n’est envoyé. Comme tout site web, le serveur voit votre adresse IP.',
    },
    purchases: {
      title: 'Achats',
      detail:
        'La boutique gère le paiement. Halftide ne connaît que l’échéance de votre abonnement.',
    },
  },
};
