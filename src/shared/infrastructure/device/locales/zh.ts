export const zh = {
  cancel: '取消',
  done: '完成',
  notificationChannel: '任务与提醒',
};
