export const updates = {
  title: 'Harbour and tide data',
  dataDate: 'Data of',
  lastCheck: 'Last checked',
  never: 'Never',
  checkNow: 'Check now',
  checking: 'Checking…',
  footer:
    'Halftide looks for new lock calendars and harbour records once a day when it has a signal. Your own figures are kept.',
  result: {
    updated: 'Updated to the data of {{date}}',
    upToDate: 'Your data is up to date',
    failed: "Couldn't update; using data of {{date}}",
  },
};
