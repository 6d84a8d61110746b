export const sync = {
  title: { icloud: 'Sync with iCloud', googleDrive: 'Sync with Google Drive' },
  noAccount: {
    icloud:
      'On this device only. Sign in to iCloud and turn on iCloud Drive in the system settings.',
    googleDrive: 'On this device only. Tap to connect your Google account.',
  },
  synced: {
    icloud: 'On. iCloud exchanges changes whenever there is a connection.',
    googleDrive: 'Up to date, checked at {{time}}',
  },
  outcome: {
    pending: 'Syncing…',
    failed: 'Couldn’t sync. Your anchorages are safe on this device. Tap to try again.',
    quotaExceeded:
      'The cloud space for anchorages is full. New ones stay on this device until you delete some.',
    newerFormat: 'Another device uses a newer Halftide. Update this app to see its anchorages.',
    corrupt: 'Synced, except for some damaged cloud data, which was left untouched.',
    unreadable:
      'The cloud data is damaged and was left untouched. Your anchorages are safe on this device.',
  },
};
