export const sync = {
  title: { icloud: 'Anchorages in iCloud', googleDrive: 'Anchorages in Google Drive' },
  noAccount: {
    icloud:
      'On this device only. Sign in to iCloud and turn on iCloud Drive in the system settings.',
    googleDrive: 'On this device only. Tap to connect your Google account.',
  },
  outcome: {
    pending: 'Syncing…',
    synced: 'Up to date, checked at {{time}}',
    failed: 'Couldn’t sync. Your anchorages are safe on this device. Tap to try again.',
    quotaExceeded:
      'The cloud space for anchorages is full. New ones stay on this device until you delete some.',
    newerFormat: 'Another device uses a newer Halftide. Update this app to see its anchorages.',
    corrupt: 'Synced, except for some damaged cloud data, which was left untouched.',
    unreadable:
      'The cloud data is damaged and was left untouched. Your anchorages are safe on this device.',
  },
};
