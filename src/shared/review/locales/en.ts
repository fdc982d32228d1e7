export const en = {
  states: {
    draft: 'Draft',
    submitted: 'In review',
    approved: 'Approved',
    rejected: 'Rejected',
  },
  submit: 'Submit for review',
  approve: 'Approve',
  reject: 'Reject',
  createVersion: 'New version',
  approval: {
    title: 'Approve this version?',
    message: 'Approval is final. {{name}} will be notified.',
    confirm: 'Confirm approval',
  },
  rejection: {
    title: 'Reject this version',
    label: 'Comment',
    placeholder: 'What needs to change?',
    required: 'Add a comment to explain the rejection',
    confirm: 'Confirm rejection',
  },
  notices: {
    cancelled: 'The project is cancelled, so this is read-only.',
    draft: '{{name}} is still working on this draft.',
    submitted: 'Waiting for review, so it is read-only.',
    awaitingYou: '{{name}} submitted this for your review.',
    approved: 'Approved by {{name}}. It is now read-only.',
    rejected: 'Rejected by {{name}}',
  },
  history: {
    title: 'History',
    created: 'Created',
    submitted: 'Submitted for review',
  },
  current: 'Current',
};
