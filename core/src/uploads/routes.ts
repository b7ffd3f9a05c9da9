export const uploadRoutes = {};
