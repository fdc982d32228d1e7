export const en = {
  retry: 'Retry',
};
