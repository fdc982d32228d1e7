export const en = {
  pending: 'Pending',
  failed: 'Not synced',
  storageFull:
    'This couldn’t be saved on your phone. Free up some space and try again.',
  conflictCopy: {
    title: 'Conflict copy · {{time}}',
    message:
      'A colleague saved this first, so their version was kept. Yours is safe on this phone.',
    action: 'Compare',
  },
};
