import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  aboutTime: 'vers {{time}}',
  event: {
    opening: 'Ouverture',
    closing: 'Fermeture',
    locking: 'Sas',
    touch: 'Échouage',
    refloat: 'Déséchouage',
    firstDeparture: 'Départ au plus tôt',
    lastDeparture: 'Départ au plus tard',
  },
  notification: {
    title: {
      opening: '{{name}} ouvre dans {{duration}}',
      closing: '{{name}} ferme dans {{duration}}',
      locking: '{{name}}\u00a0: sas dans {{duration}}',
      touch: '{{name}}\u00a0: vous touchez dans {{duration}}',
      refloat: '{{name}}\u00a0: à flot dans {{duration}}',
      firstDeparture: '{{name}}\u00a0: départ possible dans {{duration}}',
      lastDeparture: '{{name}}\u00a0: encore {{duration}} pour partir',
    },
    body: {
      opening: 'Ouverture\u00a0: {{time}}.',
      closing: 'Fermeture\u00a0: {{time}}.',
      locking: 'Sas\u00a0: {{time}}.',
      touch: 'Échouage\u00a0: {{time}}.',
      refloat: 'Déséchouage\u00a0: {{time}}.',
      firstDeparture: 'Départ au plus tôt\u00a0: {{time}}.',
      lastDeparture: 'Départ au plus tard\u00a0: {{time}}.',
    },
    nextWindow: 'Prochain créneau\u00a0: {{window}}.',
    allowance: 'Tient compte de {{reduction}} d’eau en moins.',
    harbourNotice: '{{name}}\u00a0: {{notice}}',
    lostTitle: '{{name}}\u00a0: les horaires ont changé',
    lostBody:
      'Votre alerte ne s’applique plus ({{event}}, {{time}}). Vérifiez les nouveaux horaires.',
    lockedTitle: 'Votre alerte pour {{name}}',
    lockedBody: 'Abonnement requis pour voir les horaires. Ouvrez Halftide.',
  },
  button: {
    set: 'Créer une alerte',
    isSet: 'Alerte activée',
    setFor: 'Créer une alerte\u00a0: {{name}}, {{time}}',
    isSetFor: 'Alerte activée\u00a0: {{name}}, {{time}}',
  },
  sheet: {
    eventHeading: 'Me prévenir avant',
    leadHeading: 'Combien de temps avant',
    leadMinutes: '{{minutes}}\u00a0min',
    leadHours: '{{hours}}\u00a0h',
    eventWithAlert: '{{time}} · alerte {{lead}} avant',
    delivery: 'Sonnerie\u00a0: {{time}}, même sans réseau. Elle suit les changements d’horaire.',
    immediateDelivery: 'C’est dans moins de {{lead}}\u00a0: l’alerte sonne tout de suite.',
    anchorageCaution:
      'Elle se fonde sur la marée prédite. Ce n’est ni une alarme de mouillage ni une alarme de sondeur.',
    save: 'Activer l’alerte',
    update: 'Modifier l’alerte',
    remove: 'Supprimer l’alerte',
  },
  problem: {
    deniedTitle: 'Les notifications sont désactivées',
    deniedMessage:
      'Halftide ne peut pas vous prévenir sans votre autorisation. Touchez pour ouvrir les réglages.',
    inexactTitle: 'Les alertes peuvent arriver en retard',
    inexactMessage:
      'Android les retarde si «\u00a0Alarmes et rappels\u00a0» n’est pas autorisé. Touchez pour l’autoriser.',
    schedulingTitle: 'Les alertes n’ont pas pu être programmées',
    schedulingMessage: 'Ne vous y fiez pas pour l’instant. Halftide réessaie chaque minute.',
    limitTitle: 'Trop d’alertes',
    limitMessage:
      'Vous pouvez en avoir {{limit}} à la fois. Supprimez-en une dans Réglages, sous Alertes.',
    expiryTitle: 'Votre essai ou abonnement expire avant',
    expiryMessage:
      'L’alerte sonnera, mais ne donnera les horaires que si vous renouvelez et ouvrez Halftide d’ici là.',
  },
  list: {
    title: 'Alertes',
    emptyTitle: 'Aucune alerte',
    emptyMessage:
      'Touchez la cloche à côté d’un créneau, d’un mouillage ou d’un départ pour être prévenu à temps.',
    emptyAction: 'Chercher un port',
    lead: 'Alerte {{lead}} avant',
    lost: 'Les horaires ont changé\u00a0: cette alerte ne s’applique plus',
    locked: 'Abonnement requis pour voir les horaires',
    remove: 'Supprimer l’alerte\u00a0: {{name}}, {{event}}',
    footer:
      'Les alertes fonctionnent sans réseau et suivent les changements de votre bateau, de vos données et des données de marée.',
  },
};
