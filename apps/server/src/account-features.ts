import type { ServerContext } from './context';
import type { AppInstance } from './http/app-instance';

export async function registerAccountFeatures(_app: AppInstance, _context: ServerContext): Promise<void> {}
