import type { PaperMenuServices } from '../../apps/mobile/src/features/paper-menu/services';

export function createBrowserPaperMenuServices(): PaperMenuServices {
  return {};
}
