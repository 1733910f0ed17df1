export type PhotoRoutes = {
  Camera: undefined;
};
