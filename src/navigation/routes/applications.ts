export type ApplicationRoutes = {
  ApplicationList: undefined;
  ApplicationDetail: { id: string };
  Dashboard: undefined;
  Settings: undefined;
  Account: undefined;
};
