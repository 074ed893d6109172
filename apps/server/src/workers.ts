import type { ServerContext } from './context';

export interface Workers {
  stop(): Promise<void>;
}

export async function startWorkers(_context: ServerContext): Promise<Workers> {
  return { stop: () => Promise.resolve() };
}
