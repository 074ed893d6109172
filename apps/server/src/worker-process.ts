import path from 'node:path';
import workerpool, { type Pool } from 'workerpool';

/** How to start a child process for CPU-bound work. */
export interface WorkerScript {
  path: string;
  nodeArguments: string[];
}

/** `npm run build` writes each worker's bundle beside the server's. */
export function locateBundledWorker(name: string): WorkerScript {
  return { path: path.join(__dirname, `${name}.js`), nodeArguments: [] };
}

/** The processes start on demand. They parse untrusted files, so they do not inherit the server's secrets. */
export function createProcessPool(script: WorkerScript, maxProcessCount: number): Pool {
  return workerpool.pool(script.path, {
    workerType: 'process',
    maxWorkers: maxProcessCount,
    forkOpts: { execArgv: script.nodeArguments, serialization: 'advanced', env: {} },
  });
}
