export const en = {
  title: 'History',
  subtitle: 'Who changed what, and when',
  empty: {
    title: 'No history yet',
    message: 'Changes appear here as your team works.',
  },
};
