export type ApplicationRoutes = {
  ApplicationList: undefined;
  ApplicationDetail: { id: string; isNew?: boolean };
  Dashboard: undefined;
  Settings: undefined;
  Account: undefined;
};
