export const appointmentRoutes = {};
