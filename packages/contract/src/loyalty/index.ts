export * from './loyalty-api';
export * from './loyalty-code';
export * from './stamp-arithmetic';
