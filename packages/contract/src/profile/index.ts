export { applyProfileEdit, type ProfileEdit } from './apply-profile-edit';
export { getItemKey, hasImplicitDeletion } from './item-identity';
export * from './merge-profiles';
export * from './profile';
export * from './profile-api';
export * from './sync-profile';
