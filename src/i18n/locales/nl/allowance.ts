import type { Translation } from '../../Translation';
import type { allowance as english } from '../en/allowance';

export const allowance: Translation<typeof english> = {
  title: 'Verlaging',
  intro: 'Hoge luchtdruk of aflandige wind houdt de zee onder de voorspelling.',
  source: {
    barometer: 'Barometer',
    gauge: 'Peilschaal',
  },
  label: { barometer: 'Luchtdruk', gauge: 'Onder de voorspelling' },
  hint: {
    barometer: '1 cm minder water per hPa boven {{pressure}}.',
    gauge: 'Hoogte uit de tafel min de afgelezen stand.',
  },
  preview: {
    less: '{{height}} minder water',
    none: 'Geen verlaging',
    until: '24 uur lang, tot {{time}}',
    neverAdds: 'Halftide rekent nooit op extra water.',
    prediction: 'Voorspelling',
  },
  scope:
    'De verlaging geldt voor vensters die van de diepte afhangen, deuren die op waterstand werken, water onder de kiel, widgets en meldingen. Gepubliceerde openingstijden, getijtafels en opgeslagen lodingen veranderen niet.',
  clear: 'Verlaging verwijderen',
  notice: {
    title: 'Rekent met {{height}} minder water',
    until: 'Tot {{time}}',
    add: 'Reken met hoge luchtdruk of wind',
  },
  notInTables: '{{height}}, niet toegepast op getijtafels',
};
