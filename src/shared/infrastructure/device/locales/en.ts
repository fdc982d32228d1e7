export const en = {
  notificationChannel: 'Tasks and reminders',
};
