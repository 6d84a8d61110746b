import type { Translation } from '../../Translation';
import type { passages as english } from '../en/passages';

export const passages: Translation<typeof english> = {
  leave: 'Vertrek {{times}}',
  arrive: 'Aankomst {{times}}',
  anyTime: 'op elk moment',
  later: '{{duration}} later',
  swap: 'Havens omwisselen',
  changeDate: '{{date}}. Datum wijzigen',
  streams: 'Getijstroom is niet meegerekend. Houd er rekening mee in je snelheid.',
  unit: { nm: 'zm', kn: 'kn' },
  intro: {
    title: 'Tocht plannen',
    harbours:
      'Kies twee havens om te zien wanneer je uit de ene weg kunt en de andere nog in komt.',
    distance: 'Vul de afstand van je route in, gemeten op je eigen kaart.',
  },
  input: {
    from: 'Van',
    to: 'Naar',
    fromTitle: 'Vertrekhaven',
    toTitle: 'Aankomsthaven',
    distance: 'Afstand',
    speed: 'Snelheid',
    choose: 'Kiezen',
    enter: 'Invullen',
  },
  pace: {
    title: 'Afstand en snelheid',
    lowerBound: 'Minstens {{distance}}',
    overGround: 'Over de grond',
    footer:
      'De kleinste afstand is de rechte lijn, die over land of rotsen kan lopen. Meet je eigen route.',
  },
  map: {
    between: 'Kaart met een rechte lijn van {{from}} naar {{to}}. Dit is geen route.',
    empty: 'Kaart van de kust',
  },
  diagram: {
    label: 'De vensters van {{from}} en {{to}}, verbonden door een tocht van {{duration}}',
    leave: 'Vertrek',
    arrive: 'Aankomst',
  },
  light: {
    overnight: 'Nacht op zee',
    daylight: 'Bij daglicht',
    mixed: 'Deels donker',
    dark: 'In het donker',
    marginal: 'Krap',
  },
  details: {
    outbound: 'Uitgaande schutting',
    outboundDetail: 'Meegerekend in de aankomst',
    spare: 'Speling',
    spareDetail: 'Bij het vroegste vertrek',
    missed: 'Als je te laat aankomt',
    nextEntry: 'Volgende kans {{time}}',
    wait: '{{duration}} wachten',
    noFallback: 'Geen later venster bekend',
    leaving: 'Vertrek',
    arriving: 'Aankomst',
    forDaylight: 'Vertrek en aankomst bij daglicht',
  },
  warning: {
    neaped: 'Kans dat je niet meer weg kunt uit {{harbour}}',
    lastExit: 'Laatste kans om uit {{harbour}} weg te komen',
    nextExit: 'Mis je die, dan kun je pas op {{date}} weg.',
    marginal: 'Krap venster',
    marginalDetail:
      'Er staat maar net genoeg water voor je diepgang en marge. Met iets minder kom je er niet door.',
    depthNotChecked:
      'Van {{harbours}} is geen drempel- of bodemhoogte bekend, dus de diepte is daar niet gecontroleerd.',
  },
  none: {
    title: 'Geen vertrek op deze dag',
    tryLater: 'De twee vensters sluiten niet aan. Probeer een latere dag of een andere snelheid.',
    nothingAhead:
      'De twee vensters sluiten de komende {{dayCount}} dagen niet aan. Probeer een andere snelheid.',
    noTimes: 'Geen tijden voor {{harbour}}',
    tooDeep: '{{harbour}} is gesloten voor je boot',
    openHarbour: 'Bekijk {{harbour}}',
    waitTitle: 'Alleen met wachten',
    wait: 'Vertrek je om {{time}}, dan wacht je {{duration}} voor {{harbour}}. Ga na of je daar veilig kunt wachten zonder droog te vallen.',
  },
  list: { sameDay: 'Ook op deze dag', best: 'Beste vertrektijden, komende {{dayCount}} dagen' },
};
