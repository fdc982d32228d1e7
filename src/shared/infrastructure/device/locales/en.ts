export const en = {
  cancel: 'Cancel',
  done: 'Done',
  notificationChannel: 'Tasks and reminders',
};
