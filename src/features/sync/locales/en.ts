export const en = {
  banner: {
    offline: 'Offline',
    pending: '{{count}} pending',
    failed: '{{count}} not synced',
    conflicts_one: '{{count}} conflict copy',
    conflicts_other: '{{count}} conflict copies',
  },
  title: 'Sync',
  needsAttention: 'Needs attention',
  waiting: 'Waiting to sync',
  syncNow: 'Sync now',
  stillPending:
    'Couldn’t sync yet. Your work is safe on this phone, and Mortise keeps trying.',
  offline: {
    title: 'You’re offline',
    message:
      'Keep working. Follow-ups, measurements, site logs and inspections are saved on this phone and sync when you have signal.',
  },
  empty: {
    title: 'Everything is synced',
    message:
      'Work that you save without signal waits here until it reaches the server.',
  },
  kinds: {
    followUp: 'Follow-up',
    siteLog: 'Site log',
    inspection: 'Inspection',
    measurement: 'Measurement',
  },
  progress: {
    label: 'Photo upload',
    waiting: 'Saved on this phone',
    paused: 'Saved on this phone · {{number}} of {{total}} photos uploaded',
    uploading: 'Uploading photo {{number}} of {{total}}',
    sending: 'Sending…',
  },
  retry: 'Retry',
  edit: 'Edit',
  discard: 'Discard',
  discardTitle: 'Discard “{{name}}”?',
  discardMessage:
    'It exists only on this phone. It will be deleted with its photos, and can’t be recovered.',
  discardConfirm: 'Discard for good',
  parentDeleted: {
    customer: 'The customer or record that this belongs to was deleted.',
    project: 'The project or record that this belongs to was deleted.',
    stage: 'The stage or project that this belongs to was deleted.',
  },
  move: {
    customer: 'Move to another customer',
    project: 'Move to another project',
    stage: 'Move to another stage',
  },
  choose: {
    project: 'Choose a project',
    stage: 'Choose a stage',
    noStages: 'This project has no stages yet',
  },
  unreadable: {
    title: 'Unreadable record',
    message:
      'It is damaged, or was saved by a newer version of Mortise. Your other work is not affected.',
  },
  conflict: {
    title: 'Conflict copy',
    summary: 'A colleague saved this first. Yours differs in: {{names}}.',
    nameSeparator: ', ',
    explanation:
      'A colleague saved this measurement before yours arrived ({{time}}), so their version was kept. Here is what differs.',
    identicalTitle: 'No differences',
    identicalMessage: 'The saved version already has everything in your copy.',
    resolved: 'This conflict is resolved',
    compare: 'Compare',
    yours: 'Yours',
    theirs: 'Saved',
    discard: 'Discard mine',
    apply: 'Apply mine',
    applyTitle: 'Replace the saved version?',
    applyMessage:
      'Your copy replaces the whole measurement, including the changes made since.',
    applyConfirm: 'Replace with mine',
    wholeProperty: 'Whole property',
    none: 'None',
    noRoom: 'No such room',
    submitted: 'Submitted',
    draft: 'Draft',
    door: 'Door',
    window: 'Window',
    fields: {
      name: 'Name',
      type: 'Room type',
      size: 'Length × width × height',
      perimeter: 'Measured perimeter',
      openings: 'Doors and windows',
      adjustments: 'Floor adjustments',
      photos: 'Photos in one version only',
      status: 'Status',
    },
  },
};
