export const measurementRoutes = {};
