export const formRoutes = {};
