export const en = {
  project: {
    label: 'Project',
    search: 'Project or customer',
    empty: 'No projects yet',
    emptyMessage: 'A project starts when a measured customer is converted.',
  },
  customer: {
    title: 'Choose a customer',
    search: 'Search name or phone',
    empty: 'No customers yet',
  },
};
