export type OutboxRoutes = {
  UnsentChanges: undefined;
};
