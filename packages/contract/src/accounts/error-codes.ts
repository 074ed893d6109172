export type AccountErrorCode = 'unauthenticated' | 'forbidden';
