export * from './account-api';
export * from './account-export';
