export type SettingsRoutes = {
  CompanyProfile: undefined;
  DocumentSettings: undefined;
  FeeRates: undefined;
  Staff: undefined;
  StaffMember: { userId: string };
  /** Reassigns the user's open work, and deactivates them if they are active. */
  StaffOffboarding: { userId: string };
};
