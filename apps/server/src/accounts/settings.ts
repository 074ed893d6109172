export const accountSettingsShape = {};
