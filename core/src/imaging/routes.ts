export const imagingRoutes = {};
