import type { OwnerServices } from './services';

export function createOwnerServices(): OwnerServices {
  return {};
}
