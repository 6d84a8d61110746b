import type { Translation } from '../../Translation';
import type { allowance as english } from '../en/allowance';

export const allowance: Translation<typeof english> = {
  title: 'Décote',
  intro: 'Une forte pression ou un vent de terre maintient la mer sous la prédiction.',
  source: {
    barometer: 'Baromètre',
    gauge: 'Échelle de marée',
  },
  label: { barometer: 'Pression', gauge: 'Sous la prédiction' },
  hint: {
    barometer: '1 cm d’eau en moins par hPa au-dessus de {{pressure}}.',
    gauge: 'Hauteur de l’annuaire moins la hauteur lue.',
  },
  preview: {
    less: '{{height}} d’eau en moins',
    none: 'Aucune décote',
    until: 'Pendant 24 heures, jusqu’à {{time}}',
    neverAdds: 'Halftide ne compte jamais sur une surcote.',
    prediction: 'Prédiction',
  },
  scope:
    'Elle s’applique aux créneaux de hauteur d’eau, aux portes commandées par le niveau, à l’eau sous la quille, aux widgets et aux alertes. Les horaires publiés, l’annuaire et les sondes enregistrées ne changent pas.',
  clear: 'Supprimer la décote',
  notice: {
    title: 'Décote de {{height}} appliquée',
    until: 'Jusqu’à {{time}}',
    add: 'Tenir compte de la pression ou du vent',
  },
  notInTables: '{{height}}, non appliquée à l’annuaire',
};
