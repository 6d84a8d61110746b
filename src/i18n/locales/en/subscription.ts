export const subscription = {
  title: 'Subscription',
  subscribe: 'Subscribe for a year',
  restore: 'Restore purchase',
  prompt: {
    title: 'Subscribe to see times',
    trialEnded: 'Your free trial has ended. The chart, levels and phone numbers stay available.',
    subscriptionEnded:
      'Your subscription has ended. The chart, levels and phone numbers stay available.',
  },
  gatedError: {
    title: 'Couldn’t work out the times',
    message:
      'Use the official tide tables and call the harbour office. A data update in Settings may fix this.',
  },
  notice: {
    trial: 'Trial ends {{end}}',
    trialDetail: 'Subscribe to keep seeing times and tides.',
    active: 'Subscription runs out {{end}}',
    activeDetail: 'Times and tides are then hidden, unless it renews while you have a signal.',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
  },
  status: {
    trial: 'Free trial',
    active: 'Subscribed',
    trialEnded: 'Trial ended',
    subscriptionEnded: 'Subscription ended',
    until: 'Until {{date}} at {{time}}',
    hidden: 'Times and tides are hidden',
  },
  screen: {
    headline: 'Every tide, all year',
    activeHeadline: 'You’re all set',
    purchase: 'Subscribe for {{price}} a year',
    loadingPrice: 'Asking the store for the price',
    renewal:
      'Charged to your store account. Renews each year unless you cancel at least 24 hours before the end.',
    manage: 'Manage subscription',
    terms: 'Terms of use',
    privacy: 'Privacy',
    linkFailed: 'Couldn’t open the link.',
  },
  benefits: {
    windows: {
      title: 'Openings for your draught',
      detail: 'Locks, gates, sills and drying harbours',
    },
    anchor: { title: 'Water under your keel', detail: 'When you touch and when you refloat' },
    tides: { title: 'Tide tables for any date', detail: 'With coefficients, alerts and widgets' },
    offline: { title: 'No signal needed', detail: 'No account, advertising or trackers' },
  },
  outcome: {
    purchased: 'Thank you. Times and tides are yours for a year.',
    restored: 'Your subscription is restored.',
    nothingToRestore: 'This store account has no running subscription.',
    cancelled: 'Cancelled. Nothing was charged or changed.',
    pending:
      'The purchase is waiting for confirmation. Your subscription starts as soon as the store confirms it.',
    refused:
      'The store refused the request. Nothing was changed. Check your store account and payment method.',
    unreachable: 'Couldn’t reach the store. Try again when you have a signal.',
    unsupported:
      'Purchases aren’t available on this device yet. The chart, levels and phone numbers stay free.',
    saveFailed: 'Couldn’t save your subscription. Free some storage, then choose Restore purchase.',
  },
};
