export type NotificationsRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};
