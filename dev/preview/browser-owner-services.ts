import type { OwnerServices } from '../../apps/mobile/src/features/owner/services';

export function createBrowserOwnerServices(): OwnerServices {
  return {};
}
