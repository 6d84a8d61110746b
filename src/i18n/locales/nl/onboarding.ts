import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  progress: 'Stap {{step}} van {{total}}',
  caution: {
    title: 'Voor je losgooit',
    subtitle: 'Halftide is een planningshulp, geen nautische publicatie.',
    accept: 'Ik begrijp het',
    drawing: {
      predicted: 'Voorspeld',
      actual: 'Op de dag zelf',
      description:
        'Een boot drijft op water dat lager staat dan voorspeld, met de kiel vlak boven de bodem.',
    },
    weather: {
      title: 'Het weer verandert de waterstand',
      detail: 'Door hoge luchtdruk, wind en deining kan er veel minder water staan dan voorspeld.',
    },
    harbours: {
      title: 'Havens veranderen',
      detail:
        'Geulen slibben dicht en deuren raken defect. Hoogtes en regels komen uit openbare bronnen en zijn niet door de havens bevestigd.',
    },
    skipper: {
      title: 'Jij bent de schipper',
      detail: 'Controleer altijd de officiële getijtafels en kaarten, en bel het havenkantoor.',
    },
  },
  boat: {
    title: 'Hoe diep steek je?',
    subtitle: 'Hiermee berekenen we elk venster.',
    useUnit: { m: 'In meter', ft: 'In voet' },
    askAgain: 'We konden je opgeslagen boot niet lezen. Vul hem opnieuw in.',
    footer: 'Je kunt dit wijzigen in Instellingen.',
  },
  trial: {
    title: 'Drie dagen gratis',
    subtitle: 'Geen betaalgegevens, niets op te zeggen.',
    drawingDescription: 'Een zeilboot vaart met ruim water over een drempel.',
    start: 'Start gratis proefperiode',
    footer:
      'Daarna heb je voor tijden en getijden een jaarabonnement nodig. De kaart, hoogtes en telefoonnummers blijven gratis.',
  },
};
