export const allowance = {
  title: 'Low-water allowance',
  intro: 'High pressure or an offshore wind holds the sea below the prediction.',
  source: {
    barometer: 'Barometer',
    gauge: 'Tide gauge',
  },
  label: { barometer: 'Air pressure', gauge: 'Below the prediction' },
  hint: {
    barometer: '1 cm less water for each hPa above {{pressure}}.',
    gauge: 'Tide table height minus the gauge’s reading.',
  },
  preview: {
    less: '{{height}} less water',
    none: 'No allowance',
    until: 'For 24 hours, until {{time}}',
    neverAdds: 'Halftide never counts on extra water.',
    prediction: 'Prediction',
  },
  scope:
    'It applies to every depth window, height-operated gate, clearance at anchor, widget and alert. Published opening times, tide tables and saved soundings do not change.',
  clear: 'Remove the allowance',
  notice: {
    title: 'Allowing for {{height}} less water',
    until: 'Until {{time}}',
    add: 'Allow for high pressure or wind',
  },
  notInTables: '{{height}}, not applied to tide tables',
};
