import type { Translation } from '../../Translation';
import type { tides as english } from '../en/tides';

export const tides: Translation<typeof english> = {
  title: 'Getijtafel',
  view: {
    day: 'Dag',
    month: 'Maand',
  },
  previousDay: 'Vorige dag',
  nextDay: 'Volgende dag',
  chooseDate: '{{date}}. Kies een datum',
  backToToday: 'Terug naar vandaag',
  unknownPoint: {
    title: 'Geen getijtafel voor deze plaats',
    message: 'Deze link noemt een referentiepunt dat Halftide niet heeft.',
  },
  kind: {
    high: 'HW',
    low: 'LW',
  },
  kindName: {
    high: 'Hoogwater',
    low: 'Laagwater',
  },
  column: {
    time: 'Tijd',
    height: 'Hoogte',
    range: 'Verval',
    coefficient: 'Coëf.',
  },
  range: 'verval {{range}}',
  coefficient: 'coëfficiënt {{coefficient}}',
  dayCoefficient: 'Coëfficiënt {{first}}',
  dayCoefficients: 'Coëfficiënten {{first}} en {{last}}',
  double: {
    high: 'Dubbel hoogwater: {{first}} en {{last}}',
    low: 'Dubbel laagwater: {{first}} en {{last}}',
  },
  stand: 'Lange stilstand: {{times}}',
  datum: 'Hoogtes boven het reductievlak',
  curve: {
    label: 'Getijkromme voor {{date}}',
    rising: '{{time}} {{height}}, stijgend',
    falling: '{{time}} {{height}}, dalend',
  },
  trend: {
    springs: 'Springtij',
    neaps: 'Doodtij',
    building: 'Op weg naar springtij',
    easing: 'Op weg naar doodtij',
    peak: 'Hoogst {{date}}',
    trough: 'Laagst {{date}}',
    neapsMark: 'Doodtij {{coefficient}}',
    springsMark: 'Springtij {{coefficient}}',
    scale: 'Coëfficiënt {{coefficient}} op een schaal van {{min}} tot {{max}}',
  },
  sun: 'Zon op {{sunrise}}, zon onder {{sunset}}',
  moon: {
    new: 'Nieuwe maan',
    waxingCrescent: 'Wassende maansikkel',
    firstQuarter: 'Eerste kwartier',
    waxingGibbous: 'Wassende maan',
    full: 'Volle maan',
    waningGibbous: 'Afnemende maan',
    lastQuarter: 'Laatste kwartier',
    waningCrescent: 'Afnemende maansikkel',
  },
  month: {
    legend: 'Hoogste coëfficiënt van de dag',
    large: '{{coefficient}} of meer',
  },
  picker: {
    title: 'Referentiepunt',
    open: 'Kies een referentiepunt',
    search: 'Zoek op naam',
    recent: 'Recent',
    nearest: 'Dichtstbij',
    distance: '{{distance}} zm',
    locate: 'Toon de dichtstbijzijnde',
    denied:
      'Halftide mag je positie niet gebruiken. Sta dit toe in de instellingen of zoek op naam.',
    unavailable: 'Nog geen positie. Probeer het opnieuw of zoek op naam.',
    emptyTitle: 'Geen referentiepunt gevonden',
    emptyMessage: 'Probeer een grotere haven in de buurt of een andere regio.',
    showAll: 'Alles tonen',
  },
};
