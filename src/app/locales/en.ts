export const en = {
  tabs: {
    workbench: 'Workbench',
    customers: 'Customers',
    projects: 'Projects',
    inspections: 'Inspections',
    me: 'Me',
  },
  startFailed: 'Mortise couldn’t start',
};
