import type { Translation } from '../../Translation';
import type { accuracy as english } from '../en/accuracy';

export const accuracy: Translation<typeof english> = {
  title: 'Précision',
  rowTitle: 'Précision de la marée',
  summary: {
    checked: 'En général à moins de {{time}} et {{height}} de l’annuaire officiel',
    timesOnly:
      'En général à moins de {{time}} de l’annuaire officiel\u00a0; hauteurs non vérifiées',
    fitted: 'Calée sur un annuaire officiel, sans contrôle indépendant',
    unchecked: 'Non comparée à l’annuaire officiel',
  },
  uncheckedAdvice:
    'L’erreur est inconnue ici. Comparez avec un annuaire officiel et augmentez votre pied de pilote.',
  fittedAdvice:
    'Les chiffres ci-dessous viennent de ce même annuaire\u00a0: ils sont donc optimistes.',
  difference: {
    title: 'Écart avec l’annuaire officiel',
    usual: '19 marées sur 20 à moins de',
    time: 'Heure',
    height: 'Hauteur',
    notChecked: 'Non vérifiée',
    typical: 'Écart courant',
    largest: 'Écart maximal',
    bias: 'En moyenne',
    moreWater: '{{height}} d’eau de plus que l’annuaire',
    lessWater: '{{height}} d’eau de moins que l’annuaire',
    sample: 'Comparaison sur {{eventCount}} pleines et basses mers.',
    shortSample:
      'Comparaison sur {{eventCount}} pleines et basses mers seulement. À d’autres dates, et en vives-eaux, l’écart peut être plus grand.',
  },
  methodTitle: 'Origine de cette marée',
  method: {
    gauge: 'D’après les relevés d’un marégraphe officiel situé ici ou tout près.',
    gauge_calibrated:
      'D’après les relevés d’un marégraphe officiel proche, puis calée sur une année de l’annuaire du Rijkswaterstaat et vérifiée sur une autre.',
    secondary:
      'Déduite des marégraphes voisins, avec les niveaux et le décalage horaire que le Shom publie pour ce port.',
    secondary_without_et:
      'Déduite des marégraphes voisins, avec les niveaux que le Shom publie pour ce port. Faute de décalage horaire connu, les heures sont moins sûres.',
    secondary_time_fitted:
      'Déduite des marégraphes voisins, avec les niveaux que le Shom publie pour ce port. Les heures ont été calées sur une semaine d’annuaire officiel.',
    interpolated: 'Interpolée entre les marégraphes de Dunkerque et de Cadzand.',
    secondary_from_published_extremes:
      'Déduite du marégraphe de Saint-Hélier d’après les niveaux extrêmes publiés pour ce port, sans décalage horaire.',
  },
  caveat: {
    river_flow: 'Le niveau dépend aussi du débit du fleuve, qui n’est pas prédit.',
    flat_extremes:
      'La pleine ou la basse mer est ici plate ou double\u00a0: son heure peut différer de plusieurs heures pour presque la même hauteur.',
    old_record: 'Les relevés du marégraphe sont anciens et la marée a pu changer depuis.',
    unofficial_datum:
      'Le niveau moyen au-dessus du zéro des cartes n’est pas un chiffre officiel. Il peut y avoir moins d’eau qu’indiqué.',
  },
  weather: {
    title: 'La météo compte davantage',
    text: 'Les prédictions ignorent le vent et la pression. À Flessingue, la mer est plus de {{height}} sous la prédiction 7\u00a0% du temps.',
  },
  coverage: {
    title: 'D’où viennent les marées',
    points: 'Points de référence',
    gauge: 'Issus de marégraphes officiels',
    derived: 'Déduits des marégraphes voisins',
    compared: 'Comparés aux annuaires officiels',
    footer:
      'Les marées sont calculées sur cet appareil avec jusqu’à {{constituentCount}} composantes harmoniques. La plupart des points français n’ont été comparés que sur une semaine. La page de chaque point donne ses propres chiffres.',
  },
  credits: {
    title: 'Sources',
    text: 'TICON-4, EOT20, Shom (RAM, REFMAR), Rijkswaterstaat et NSGI. Les prédictions sont celles de Halftide et ne constituent pas un annuaire officiel.',
  },
};
