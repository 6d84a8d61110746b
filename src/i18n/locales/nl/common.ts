import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  action: {
    back: 'Terug',
    cancel: 'Annuleren',
    clear: 'Wissen',
    close: 'Sluiten',
    continue: 'Verder',
    delete: 'Verwijderen',
    done: 'Gereed',
    edit: 'Wijzigen',
    retry: 'Opnieuw proberen',
    save: 'Opslaan',
  },
  now: 'Nu',
  today: 'Vandaag',
  tomorrow: 'Morgen',
  loading: 'Laden',
  timesInZone: 'Tijden in {{zone}}',
  duration: {
    minutes: '{{minutes}}\u00a0min',
    hours: '{{hours}}\u00a0u\u00a0{{minutes}}',
    days: '{{days}}\u00a0d {{hours}}\u00a0u',
  },
  region: {
    channel_fr: 'Kanaalkust',
    atlantic_fr: 'Atlantische kust',
    belgium: 'België',
    netherlands: 'Nederland',
    channel_islands: 'Kanaaleilanden',
  },
  allRegions: 'Alle regio’s',
  field: {
    required: 'Vul een waarde in.',
    notNumber: 'Vul een getal in, bijvoorbeeld {{example}}.',
    notTime: 'Vul een tijd in, bijvoorbeeld 08:45.',
    outOfRange: 'Vul {{min}} tot {{max}} in.',
    range: '{{min}} tot {{max}}',
    decrease: 'Verlagen: {{label}}',
    increase: 'Verhogen: {{label}}',
  },
  discard: {
    title: 'Wijzigingen weggooien?',
    message: 'Wat je hebt ingevuld is niet opgeslagen.',
    confirm: 'Weggooien',
    cancel: 'Verder invullen',
  },
  calendar: {
    title: 'Kies een datum',
    previousMonth: 'Vorige maand',
    nextMonth: 'Volgende maand',
    earlierYears: 'Eerdere jaren',
    laterYears: 'Latere jaren',
    chooseMonth: '{{month}}. Kies een maand en jaar',
  },
  error: {
    saveFailed:
      'Opslaan is mislukt. Er is niets gewijzigd. Controleer je vrije opslag en probeer het opnieuw.',
    title: 'Er ging iets mis',
    message: 'Je boot en opgeslagen plekken zijn bewaard. Probeer het opnieuw.',
    storageTitle: 'Halftide kan zijn gegevens niet openen',
    storageMessage:
      'Er is niets verwijderd. Maak opslag vrij, sluit andere kopieën van Halftide en probeer het opnieuw.',
    notFoundTitle: 'Niets gevonden',
    notFoundMessage: 'Deze link leidt niet naar een pagina in Halftide.',
    goToChart: 'Naar de kaart',
  },
};
