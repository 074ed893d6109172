export const accountTestCommands = {};
