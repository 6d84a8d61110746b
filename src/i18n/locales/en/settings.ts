export const settings = {
  title: 'Settings',
  boat: {
    title: 'Boat',
    allowance: 'Low-water allowance',
    noAllowance: 'None',
    footer:
      'An allowance takes water off every depth for 24 hours, for high pressure or a low gauge.',
  },
  display: {
    title: 'Display',
    language: 'Language',
    units: 'Depths and heights',
    theme: 'Appearance',
    footer:
      'Night is red on black, to keep your night vision. Feet are rounded towards less water.',
  },
  unit: { m: 'Metres', ft: 'Feet' },
  theme: { system: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' },
  systemLanguage: 'Same as device',
  glance: { title: 'At a glance', alerts: 'Alerts', widgets: 'Widgets and watch' },
  syncTitle: 'Anchorages',
  about: {
    title: 'About',
    caution: 'Caution',
    accuracy: 'Accuracy of the tides',
    version: 'Halftide {{version}}',
    tagline: 'A planning aid, not a nautical document.',
  },
  sources: {
    title: 'Sources and licences',
    tides: 'Tides',
    tidesFooter:
      'Halftide derives its own predictions from these sources. They are not official tide tables, and none of these bodies endorses them.',
    ticon: 'Tidal constituents of gauges, modified',
    eot: 'Ocean tide model, used between gauges',
    shom: 'French reference levels and gauge records',
    rijkswaterstaat: 'Dutch gauge records and tide tables',
    nsgi: 'Dutch chart datum',
    harbours: 'Harbours',
    harboursText:
      'Levels, rules and phone numbers were compiled by a language model from public pages of harbours, governments, pilot guides and sailors. No harbour has confirmed them. Each harbour page names its source, year and confidence.',
    chart: 'Chart',
    chartFooter: 'The chart shows no depths or dangers. Do not navigate by it.',
    openStreetMap: 'Coastline and tidal flats',
    cbs: 'Dutch inland waters',
    ign: 'French rivers',
    geoNames: 'Town names',
    naturalEarth: 'Surrounding land, public domain',
    software: 'Typeface and software',
    licences: 'Software licences',
    licence: 'Licence',
  },
  privacy: {
    title: 'Privacy',
    summary: 'Halftide collects no data',
    summaryDetail: 'No account, no advertising, no trackers and no crash reports.',
    device: {
      title: 'On your device',
      detail:
        'Your boat, favourites, own figures and alerts stay here, and in your device’s backup if you use one.',
    },
    location: {
      title: 'Your position',
      detail:
        'Read only while the app is open and with your permission, to show you on the chart, find the nearest harbours and reference points, and place an anchorage or your own harbour. It is stored only with one that you save.',
    },
    cloud: {
      title: 'Your cloud account',
      detail: 'Saved anchorages sync through your own iCloud or Google Drive. We cannot read them.',
    },
    updates: {
      title: 'Data updates',
      detail:
        'Halftide asks its data host for new harbour records at most once a day, or when you ask. It sends no identifier. Like any website, the host sees your IP address.',
    },
    purchases: {
      title: 'Purchases',
      detail: 'The store handles payment. Halftide learns only when your subscription ends.',
    },
  },
};
