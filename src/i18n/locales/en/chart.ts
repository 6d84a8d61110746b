export const chart = {
  search: 'Search harbours',
  settings: 'Settings',
  destination: {
    harbours: 'Harbours',
    tides: 'Tides',
    anchorages: 'Anchorages',
    passage: 'Passage',
  },
  slider: {
    label: 'Time shown on the chart',
    chooseDate: '{{date}}. Choose a date',
  },
  cluster: {
    withStates: '{{name}}, group of {{total}} harbours. Open: {{open}}. Closed: {{closed}}.',
    withoutStates: '{{name}}, group of {{total}} harbours',
  },
  anchorage: {
    single: 'Anchorage: {{name}}',
    cluster: 'Group of {{total}} anchorages',
  },
  choice: {
    harbour: 'Choose a harbour',
    anchorage: 'Choose an anchorage',
  },
  locate: {
    button: 'Show my position',
    position: 'Your last position',
    denied: 'Allow Halftide to use your location in your device’s settings.',
    unavailable: 'No position yet. Try again with a clear view of the sky.',
    outsideChart: 'You are outside the area that the chart covers.',
  },
};
