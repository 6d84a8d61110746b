import type { Translation } from '../../Translation';
import type { accuracy as english } from '../en/accuracy';

export const accuracy: Translation<typeof english> = {
  title: 'Nauwkeurigheid',
  rowTitle: 'Nauwkeurigheid van het getij',
  summary: {
    checked: 'Meestal binnen {{time}} en {{height}} van de officiële tafels',
    timesOnly: 'Meestal binnen {{time}} van de officiële tafels; hoogtes niet gecontroleerd',
    fitted: 'Afgestemd op een officiële tafel; niet onafhankelijk gecontroleerd',
    unchecked: 'Niet vergeleken met officiële tafels',
  },
  uncheckedAdvice:
    'De afwijking is hier onbekend. Vergelijk met een officiële tafel en neem een ruimere marge.',
  fittedAdvice: 'De cijfers hieronder komen uit diezelfde tafel en zijn dus te gunstig.',
  difference: {
    title: 'Verschil met officiële tafels',
    usual: '19 van de 20 getijden lagen binnen',
    time: 'Tijd',
    height: 'Hoogte',
    notChecked: 'Niet gecontroleerd',
    typical: 'Gebruikelijk',
    largest: 'Grootste',
    bias: 'Gemiddeld',
    moreWater: '{{height}} meer water dan officieel',
    lessWater: '{{height}} minder water dan officieel',
    sample: 'Vergeleken bij {{eventCount}} hoog- en laagwaters.',
    shortSample:
      'Vergeleken bij slechts {{eventCount}} hoog- en laagwaters. Op andere dagen, en bij springtij, kan het verschil groter zijn.',
  },
  methodTitle: 'Hoe dit getij is berekend',
  method: {
    gauge: 'Uit de metingen van een officieel meetstation op of vlak bij deze plaats.',
    gauge_calibrated:
      'Uit officiële waterstandsmetingen op of bij deze plaats, daarna afgestemd op één jaar van de tafel van Rijkswaterstaat en gecontroleerd op een ander jaar.',
    secondary:
      'Afgeleid van naburige meetstations, met de standen en het tijdsverschil die Shom voor deze haven publiceert.',
    secondary_without_et:
      'Afgeleid van naburige meetstations, met de standen die Shom voor deze haven publiceert. Er was geen tijdsverschil beschikbaar, dus de tijden zijn minder zeker.',
    secondary_time_fitted:
      'Afgeleid van naburige meetstations, met de standen die Shom voor deze haven publiceert. De tijden zijn afgestemd op één week van een officiële tafel.',
    interpolated: 'Geïnterpoleerd tussen de meetstations van Duinkerke en Cadzand.',
    secondary_from_published_extremes:
      'Geschaald van het meetstation van St Helier naar de gepubliceerde hoogste en laagste standen van deze haven, zonder tijdsverschil.',
  },
  caveat: {
    river_flow: 'De waterstand hangt hier ook af van de rivierafvoer, en die wordt niet voorspeld.',
    flat_extremes:
      'Hoog- of laagwater is hier vlak of dubbel: de tijd kan uren verschillen terwijl de hoogte nauwelijks afwijkt.',
    old_record: 'De metingen zijn oud en het getij kan sindsdien veranderd zijn.',
    unofficial_datum:
      'De middenstand boven het reductievlak is geen officieel cijfer. Er kan minder water staan dan aangegeven.',
  },
  weather: {
    title: 'Het weer telt zwaarder',
    text: 'Voorspellingen houden geen rekening met wind en luchtdruk. Bij Vlissingen staat de zee 7% van de tijd meer dan {{height}} onder de voorspelling.',
  },
  coverage: {
    title: 'Waar de getijden vandaan komen',
    points: 'Referentiepunten',
    gauge: 'Uit officiële waterstandsmetingen',
    derived: 'Afgeleid van naburige meetstations',
    compared: 'Vergeleken met officiële tafels',
    footer:
      'De getijden worden op dit apparaat berekend uit maximaal {{constituentCount}} harmonische componenten. De meeste Franse punten zijn maar over één week vergeleken. Elke getijtafel verwijst naar de cijfers van het eigen punt.',
  },
  credits: {
    title: 'Bronnen',
    text: 'TICON-4, EOT20, Shom (RAM, REFMAR), Rijkswaterstaat en NSGI. De voorspellingen zijn van Halftide zelf en zijn geen officiële getijtafels.',
  },
};
