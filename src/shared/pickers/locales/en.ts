export const en = {
  project: {
    label: 'Project',
    search: 'Search project or customer',
    empty: 'No projects yet',
  },
  customer: {
    title: 'Choose a customer',
    search: 'Search name, phone or address',
    empty: 'No customers yet',
  },
};
