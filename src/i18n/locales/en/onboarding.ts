export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  caution: {
    title: 'Before you cast off',
    subtitle: 'Halftide is a planning aid, not a nautical document.',
    accept: 'I understand',
    drawing: {
      predicted: 'Predicted',
      actual: 'On the day',
      description:
        'A boat floats on water that stands lower than the predicted level, with its keel close to the bottom.',
    },
    weather: {
      title: 'Weather moves the sea',
      detail: 'High pressure, wind and swell can leave far less water than predicted.',
    },
    harbours: {
      title: 'Harbours change',
      detail:
        'Channels silt up and gates break down. Levels and rules come from public sources, unconfirmed by the harbours.',
    },
    skipper: {
      title: 'You are the skipper',
      detail: 'Always check the official tide tables and charts, and call the harbour office.',
    },
  },
  boat: {
    title: 'How deep is your boat?',
    subtitle: 'We work out every opening from this.',
    useUnit: { m: 'Use metres', ft: 'Use feet' },
    askAgain: 'We couldn’t read your saved boat. Please enter it again.',
    footer: 'You can change these in Settings.',
  },
  trial: {
    title: 'Three days free',
    subtitle: 'No payment details, nothing to cancel.',
    drawingDescription: 'A sailing boat passes over a sill with water to spare.',
    start: 'Start free trial',
    footer:
      'After that, times and tides need a yearly subscription. The chart, levels and phone numbers stay free.',
  },
};
