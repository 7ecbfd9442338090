export const adminRoutes = {};

export const adminFileRoutes = {};
