import type { Translation } from '../../Translation';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {
  search: 'Zoek een haven',
  settings: 'Instellingen',
  destination: {
    harbours: 'Havens',
    tides: 'Getij',
    anchorages: 'Ankerplaatsen',
    passage: 'Tocht',
  },
  slider: {
    label: 'Tijdstip op de kaart',
    chooseDate: '{{date}}. Kies een datum',
  },
  cluster: {
    withStates: '{{name}}, groep van {{total}} havens. Open: {{open}}. Dicht: {{closed}}.',
    withoutStates: '{{name}}, groep van {{total}} havens',
  },
  anchorage: {
    single: 'Ankerplaats: {{name}}',
    cluster: 'Groep van {{total}} ankerplaatsen',
  },
  choice: {
    harbour: 'Kies een haven',
    anchorage: 'Kies een ankerplaats',
  },
  locate: {
    button: 'Toon mijn positie',
    position: 'Je laatste positie',
    denied: 'Geef Halftide toegang tot je locatie in de instellingen van je toestel.',
    unavailable: 'Nog geen positie. Probeer het opnieuw onder de open hemel.',
    outsideChart: 'Je bent buiten het gebied van de kaart.',
  },
};
