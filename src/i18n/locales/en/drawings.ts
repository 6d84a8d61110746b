export const drawings = {
  curve: {
    heightNeeded: '{{height}} needed',
    lowWater: 'Low {{height}}',
    scrubHint: 'Adjust to read the tide at another time.',
  },
};
