export const zh = {
  retry: '重试',
};
