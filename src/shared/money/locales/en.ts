export const en = {
  fields: {
    amount: 'Amount',
    date: 'Date',
    optionalNote: 'Note (optional)',
  },
  changeOrderStatuses: {
    draft: 'Draft',
    submitted: 'In review',
    approved: 'To sign',
    rejected: 'Rejected',
    confirmed: 'Confirmed',
    voided: 'Voided',
  },
  signing: {
    methods: {
      signature: 'On this phone',
      photos: 'Signed on paper',
    },
    signature: 'Customer’s signature',
    photos: 'Photos of the signed paper',
    privacy:
      'Only admins, the customer’s owner and the project team can see this.',
    missing: {
      signature: 'Ask the customer to sign in the box',
      photos: 'Add a photo of the signed paper',
    },
    confirm: 'Confirm signature',
    recordedAt: 'Recorded: {{time}}',
  },
  voiding: {
    title: 'Void “{{name}}”?',
    reason: 'Reason',
    voided: 'Voided',
    voidedOn: 'Voided on {{date}}',
  },
};
