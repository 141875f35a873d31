// SCAFFOLD
export const browserNotifications = {};
