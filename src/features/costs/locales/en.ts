export const en = {
  listTitle: 'Costs',
  record: 'Record cost',
  editTitle: 'Edit cost',
  deleteTitle: 'Delete {{amount}} paid to {{payee}}?',
  kinds: {
    material: 'Material',
    labour: 'Labour',
    other: 'Other',
  },
  payee: 'Payee',
  optionalReceipt: 'Receipt (optional)',
  margin: 'Margin so far',
  total: 'Total cost',
  noMargin: 'The margin shows once the project has a contract amount.',
  sections: { entries: 'Entries', categories: 'Against budget' },
  noCategories: {
    title: 'Nothing to compare yet',
    message:
      'Categories appear once a budget is approved or a cost is recorded.',
  },
  uncategorised: 'No category',
  budget: 'Budget {{amount}}',
  overBudget: '{{amount}} over',
  empty: {
    title: 'No costs yet',
    message:
      'Record materials and labour as you pay for them. Only admins and the project manager see them.',
  },
  category: 'Category',
  contractAmount: 'Contract amount',
};
