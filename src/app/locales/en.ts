export const en = {
  tabs: {
    workbench: 'Workbench',
    customers: 'Customers',
    projects: 'Projects',
    inspections: 'Inspections',
    me: 'Me',
  },
  startFailed: 'Mortise couldn’t start',
  signOut: 'Sign out',
  crash: {
    title: 'Something went wrong',
    message:
      'Your saved work is safe, including anything that is waiting to sync.',
    restart: 'Restart Mortise',
  },
};
