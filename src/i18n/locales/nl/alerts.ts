import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  aboutTime: 'ca. {{time}}',
  event: {
    opening: 'Opening',
    closing: 'Sluiting',
    locking: 'Schutting',
    touch: 'Vastlopen',
    refloat: 'Vlot komen',
    firstDeparture: 'Vroegste vertrek',
    lastDeparture: 'Uiterste vertrek',
  },
  notification: {
    title: {
      opening: '{{name}} opent over {{duration}}',
      closing: '{{name}} sluit over {{duration}}',
      locking: '{{name}}: schutting over {{duration}}',
      touch: '{{name}}: je loopt over {{duration}} vast',
      refloat: '{{name}}: over {{duration}} weer vlot',
      firstDeparture: '{{name}}: je kunt over {{duration}} vertrekken',
      lastDeparture: '{{name}}: nog {{duration}} om te vertrekken',
    },
    body: {
      opening: 'Opent {{time}}.',
      closing: 'Open tot {{time}}.',
      locking: 'Schutting {{time}}.',
      touch: 'Loopt vast: {{time}}.',
      refloat: 'Weer vlot: {{time}}.',
      firstDeparture: 'Vertrek vanaf {{time}}.',
      lastDeparture: 'Vertrek uiterlijk {{time}}.',
    },
    nextWindow: 'Volgend venster {{window}}.',
    allowance: 'Gerekend met {{reduction}} minder water.',
    harbourNotice: '{{name}}: {{notice}}',
    lostTitle: '{{name}}: de tijden zijn gewijzigd',
    lostBody: 'Je melding geldt niet meer ({{event}}, {{time}}). Bekijk de nieuwe tijden.',
    lockedTitle: 'Je melding voor {{name}}',
    lockedBody: 'Abonnement nodig om tijden te zien. Open Halftide.',
  },
  button: {
    set: 'Melding instellen',
    isSet: 'Melding staat aan',
    setFor: 'Melding instellen: {{name}}, {{time}}',
    isSetFor: 'Melding staat aan: {{name}}, {{time}}',
  },
  sheet: {
    eventHeading: 'Waarschuw me vóór',
    leadHeading: 'Hoe lang van tevoren',
    leadMinutes: '{{minutes}}\u00a0min',
    leadHours: '{{hours}}\u00a0uur',
    eventWithAlert: '{{time}} · melding {{lead}} eerder',
    delivery:
      'Gaat af: {{time}}, ook zonder bereik. De melding schuift mee als de tijden wijzigen.',
    immediateDelivery: 'Dat is over minder dan {{lead}}, dus de melding gaat meteen af.',
    anchorageCaution: 'De melding volgt het voorspelde getij. Het is geen anker- of dieptealarm.',
    save: 'Melding aanzetten',
    update: 'Melding wijzigen',
    remove: 'Melding verwijderen',
  },
  problem: {
    deniedTitle: 'Meldingen staan uit',
    deniedMessage:
      'Halftide kan je pas waarschuwen als je meldingen toestaat. Tik om Instellingen te openen.',
    inexactTitle: 'Meldingen kunnen te laat komen',
    inexactMessage:
      'Android stelt ze uit, tenzij je ‘Wekkers en herinneringen’ toestaat. Tik om dat te doen.',
    schedulingTitle: 'Meldingen konden niet worden ingepland',
    schedulingMessage: 'Vertrouw er voorlopig niet op. Halftide probeert het elke minuut opnieuw.',
    limitTitle: 'Te veel meldingen',
    limitMessage:
      'Je kunt er {{limit}} tegelijk hebben. Verwijder er een in Instellingen, onder Meldingen.',
    expiryTitle: 'Je proefperiode of abonnement verloopt eerder',
    expiryMessage:
      'De melding gaat wel af, maar noemt alleen tijden als je vóór die tijd verlengt en Halftide opent.',
  },
  list: {
    title: 'Meldingen',
    emptyTitle: 'Geen meldingen',
    emptyMessage:
      'Tik op de bel bij een venster, een ankerplaats of een vertrek om op tijd gewaarschuwd te worden.',
    emptyAction: 'Haven zoeken',
    lead: 'Melding {{lead}} eerder',
    lost: 'De tijden zijn gewijzigd, dus deze melding geldt niet meer',
    locked: 'Abonnement nodig om tijden te zien',
    remove: 'Melding verwijderen: {{name}}, {{event}}',
    footer:
      'Meldingen werken zonder bereik en volgen wijzigingen in je boot, je eigen gegevens en de getijgegevens.',
  },
};
