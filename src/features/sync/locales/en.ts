export const en = {
  banner: {
    offline: 'Offline',
    pending: '{{count}} pending',
    failed: '{{count}} not synced',
    conflicts_one: '{{count}} conflict copy',
    conflicts_other: '{{count}} conflict copies',
  },
};
