import type { Translation } from '../../Translation';
import type { boat as english } from '../en/boat';

export const boat: Translation<typeof english> = {
  title: 'Je boot',
  keelDraught: 'Diepgang',
  margin: 'Veiligheidsmarge',
  hasBoard: 'Hefkiel of zwaard',
  hasBoardHint: 'Tweede diepgang toevoegen',
  boardUpDraught: 'Zwaard op',
  boardUpHint: 'Minder dan de kiel',
  keelRequired: 'Vul de grootste diepgang van je boot in.',
  boardTooDeep: 'Vul minder in dan de diepgang van de kiel, {{keel}}.',
  boardRemoved:
    'Ankerplaatsen die met zwaard op zijn opgeslagen, gebruiken voortaan de diepgang van de kiel.',
  marginFooter:
    'De marge is het water dat je onder de kiel wilt houden. Neem meer bij deining of hoge luchtdruk.',
  drawing: {
    draught: 'diepgang',
    margin: '{{margin}} marge',
    required: 'Je hebt {{depth}} water nodig',
    empty: 'Vul hieronder je diepgang in',
    description:
      'Je boot steekt {{draught}}. Met een marge van {{margin}} heb je {{depth}} water nodig.',
    emptyDescription: 'Een zeilboot waarvan de diepgang nog niet is ingevuld.',
  },
};
