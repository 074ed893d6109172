import type { PaperMenuServices } from './services';

export function createPaperMenuServices(): PaperMenuServices {
  return {};
}
