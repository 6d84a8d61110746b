import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Instellingen',
  boat: {
    title: 'Boot',
    allowance: 'Verlaging',
    noAllowance: 'Geen',
    footer:
      'Een verlaging trekt 24 uur lang water af van elke diepte, bij hoge luchtdruk of een lage peilschaal.',
  },
  display: {
    title: 'Weergave',
    language: 'Taal',
    units: 'Dieptes en hoogtes',
    theme: 'Thema',
    footer:
      'Nacht is rood op zwart en spaart je nachtzicht. Maten in voet worden afgerond naar minder water.',
  },
  unit: { m: 'Meter', ft: 'Voet' },
  theme: { system: 'Auto', light: 'Licht', dark: 'Donker', night: 'Nacht' },
  systemLanguage: 'Zoals het apparaat',
  glance: { title: 'In één oogopslag', alerts: 'Meldingen', widgets: 'Widgets en horloge' },
  syncTitle: 'Ankerplaatsen',
  about: {
    title: 'Over',
    caution: 'Waarschuwing',
    accuracy: 'Nauwkeurigheid van het getij',
    version: 'Halftide {{version}}',
    tagline: 'Een planningshulp, geen nautische publicatie.',
  },
  sources: {
    title: 'Bronnen en licenties',
    tides: 'Getijden',
    tidesFooter:
      'Halftide leidt eigen voorspellingen af uit deze bronnen. Het zijn geen officiële getijtafels en geen van deze instanties onderschrijft ze.',
    ticon: 'Getijcomponenten van meetstations, bewerkt',
    eot: 'Getijmodel, gebruikt tussen meetstations',
    shom: 'Franse referentievlakken en metingen',
    rijkswaterstaat: 'Nederlandse metingen en getijtafels',
    nsgi: 'Nederlands reductievlak',
    harbours: 'Havens',
    harboursText:
      'Hoogtes, regels en telefoonnummers zijn door een taalmodel verzameld uit openbare pagina’s van havens, overheden, vaargidsen en watersporters. Geen haven heeft ze bevestigd. Elke havenpagina noemt bron, jaar en betrouwbaarheid.',
    chart: 'Kaart',
    chartFooter: 'De kaart toont geen dieptes of gevaren. Navigeer er niet op.',
    openStreetMap: 'Kustlijn en wadplaten',
    cbs: 'Nederlandse binnenwateren',
    ign: 'Franse rivieren',
    geoNames: 'Plaatsnamen',
    naturalEarth: 'Omringend land, publiek domein',
    software: 'Lettertype en software',
    licences: 'Softwarelicenties',
    licence: 'Licentie',
  },
  privacy: {
    title: 'Privacy',
    summary: 'Halftide verzamelt geen gegevens',
    summaryDetail: 'Geen account, reclame, trackers of crashrapporten.',
    device: {
      title: 'Op je apparaat',
      detail:
        'Je boot, favorieten, eigen havengegevens en meldingen blijven hier, en in de reservekopie van je apparaat als je die gebruikt.',
    },
    location: {
      title: 'Je positie',
      detail:
        'Wordt alleen gelezen als de app open is en met jouw toestemming: om je op de kaart te tonen, de dichtstbijzijnde havens en referentiepunten te vinden, en een ankerplaats of eigen haven te plaatsen. Ze blijft alleen bewaard als je die opslaat.',
    },
    cloud: {
      title: 'Je cloudaccount',
      detail:
        'Ankerplaatsen synchroniseren via je eigen iCloud of Google Drive. Wij kunnen ze niet lezen.',
    },
    updates: {
      title: 'Gegevens bijwerken',
      detail:
        'Halftide vraagt de server hooguit één keer per dag, of op jouw verzoek, om nieuwe havengegevens. Er gaat geen identificatie mee. Zoals elke website ziet de server je IP-adres.',
    },
    purchases: {
      title: 'Aankopen',
      detail: 'De store regelt de betaling. Halftide weet alleen wanneer je abonnement afloopt.',
    },
  },
};
