export const zh = {
  notificationChannel: '任务与提醒',
};
