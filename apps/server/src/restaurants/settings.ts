export const restaurantSettingsShape = {};
