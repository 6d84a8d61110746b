import type { Translation } from '../../Translation';
import type { passages as english } from '../en/passages';

export const passages: Translation<typeof english> = {
  leave: 'Départ {{times}}',
  arrive: 'Arrivée {{times}}',
  anyTime: 'à toute heure',
  later: '{{duration}} plus tard',
  swap: 'Inverser les ports',
  changeDate: '{{date}}. Changer la date',
  streams: 'Les courants de marée ne sont pas comptés. Tenez-en compte dans votre vitesse.',
  unit: { nm: 'M', kn: 'nd' },
  intro: {
    title: 'Préparer une traversée',
    harbours:
      'Choisissez deux ports pour savoir quand quitter l’un et pouvoir entrer dans l’autre.',
    distance: 'Saisissez la distance de votre route, mesurée sur votre carte.',
  },
  input: {
    from: 'De',
    to: 'Vers',
    fromTitle: 'Port de départ',
    toTitle: 'Port d’arrivée',
    distance: 'Distance',
    speed: 'Vitesse',
    choose: 'Choisir',
    enter: 'Saisir',
  },
  pace: {
    title: 'Distance et vitesse',
    lowerBound: 'Au moins {{distance}}',
    overGround: 'Sur le fond',
    footer:
      'La distance minimale est la ligne droite, qui peut couper la terre ou des roches. Mesurez votre propre route.',
  },
  map: {
    between: 'Carte avec une ligne droite de {{from}} à {{to}}. Ce n’est pas une route.',
    empty: 'Carte de la côte',
  },
  diagram: {
    label: 'Les créneaux de {{from}} et de {{to}}, reliés par une traversée de {{duration}}',
    leave: 'Départ',
    arrive: 'Arrivée',
  },
  light: {
    overnight: 'Nuit en mer',
    daylight: 'De jour',
    mixed: 'En partie de nuit',
    dark: 'De nuit',
    marginal: 'Très juste',
  },
  details: {
    outbound: 'Sas de sortie',
    outboundDetail: 'Compté dans l’arrivée',
    spare: 'Temps en réserve',
    spareDetail: 'En partant au plus tôt',
    missed: 'Si vous arrivez trop tard',
    nextEntry: 'Entrée suivante {{time}}',
    wait: '{{duration}} d’attente',
    noFallback: 'Aucun autre créneau connu',
    leaving: 'Départ',
    arriving: 'Arrivée',
    forDaylight: 'Pour partir et arriver de jour',
  },
  warning: {
    neaped: 'Risque de rester bloqué à {{harbour}}',
    lastExit: 'Dernière sortie de {{harbour}}',
    nextExit: 'Si vous la manquez, vous ne sortirez pas avant le {{date}}.',
    marginal: 'Créneau très juste',
    marginalDetail:
      'La marée couvre à peine votre tirant d’eau et votre pied de pilote. Avec un peu moins d’eau, vous ne passez plus.',
    depthNotChecked:
      'Aucune cote n’est connue pour {{harbours}}\u00a0: la profondeur n’y a pas été vérifiée.',
  },
  none: {
    title: 'Aucun départ ce jour-là',
    tryLater: 'Les deux créneaux ne concordent pas. Essayez un autre jour ou une autre vitesse.',
    nothingAhead:
      'Les deux créneaux ne concordent pas dans les {{dayCount}} prochains jours. Essayez une autre vitesse.',
    noTimes: 'Pas d’horaires pour {{harbour}}',
    tooDeep: '{{harbour}} est fermé à votre bateau',
    openHarbour: 'Voir {{harbour}}',
    waitTitle: 'Seulement avec une attente',
    wait: 'En partant à {{time}}, vous attendriez {{duration}} devant {{harbour}}. Vérifiez que vous pouvez y attendre à flot en sécurité.',
  },
  list: { sameDay: 'Le même jour', best: 'Meilleurs départs sur {{dayCount}} jours' },
};
