export { advanceQueryTimers } from './query-timers';
export { createJsonResponse } from './fake-network';
export * from './platform-events';
export * from './render-app';
export * from './test-device';
export * from './test-server';
export * from './user-actions';
