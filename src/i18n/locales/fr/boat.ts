import type { Translation } from '../../Translation';
import type { boat as english } from '../en/boat';

export const boat: Translation<typeof english> = {
  title: 'Votre bateau',
  keelDraught: 'Tirant d’eau',
  margin: 'Pied de pilote',
  hasBoard: 'Quille relevable ou dérive',
  hasBoardHint: 'Ajouter un second tirant d’eau',
  boardUpDraught: 'Dérive haute',
  boardUpHint: 'Moins que le maximal',
  keelRequired: 'Saisissez le tirant d’eau maximal du bateau.',
  boardTooDeep: 'Saisissez moins que le tirant d’eau maximal, {{keel}}.',
  boardRemoved: 'Les mouillages enregistrés dérive haute utiliseront le tirant d’eau maximal.',
  marginFooter:
    'Le pied de pilote est l’eau que vous gardez sous la quille. Prévoyez plus par houle ou hautes pressions.',
  drawing: {
    draught: 'tirant d’eau',
    margin: 'marge {{margin}}',
    required: 'Il vous faut {{depth}} d’eau',
    empty: 'Saisissez votre tirant d’eau',
    description:
      'Votre bateau cale {{draught}}. Avec un pied de pilote de {{margin}}, il vous faut {{depth}} d’eau.',
    emptyDescription: 'Un voilier dont le tirant d’eau n’est pas encore saisi.',
  },
};
