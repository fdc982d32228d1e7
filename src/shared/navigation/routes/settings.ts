export type SettingsRoutes = {
  Staff: undefined;
};
