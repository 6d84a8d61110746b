export const boat = {
  title: 'Your boat',
  keelDraught: 'Keel draught',
  margin: 'Safety margin',
  hasBoard: 'Lifting keel or board',
  hasBoardHint: 'Add a second draught',
  boardUpDraught: 'Board up',
  boardUpHint: 'Less than the keel',
  keelRequired: 'Enter your boat’s deepest draught.',
  boardTooDeep: 'Enter less than the keel draught, {{keel}}.',
  boardRemoved: 'Anchorages saved with the board up will use the keel draught instead.',
  marginFooter:
    'The margin is the water you want left under the keel. Swell and high pressure call for more.',
  drawing: {
    draught: 'draught',
    margin: '{{margin}} margin',
    required: 'You need {{depth}} of water',
    empty: 'Enter your draught below',
    description:
      'Your boat draws {{draught}}. With a margin of {{margin}}, you need {{depth}} of water.',
    emptyDescription: 'A sailing boat whose draught has not been entered yet.',
  },
};
