import type { Pool } from 'workerpool';
import { createProcessPool, type WorkerScript } from '../worker-process';
import { IMPORT_TASKS } from './import-tasks';

/** Shorter input is processed in less time than a worker takes to start. */
const MAX_INLINE_INPUT_LENGTH = 100_000;
const BASE64_ZIP_SIGNATURE = 'UEsDB';
const TASK_TIMEOUT_MS = 50_000;

type ImportTasks = typeof IMPORT_TASKS;

/** A workbook is compressed, so its length does not bound the work. */
function isSmallInput(parameters: unknown[]): boolean {
  const json = JSON.stringify(parameters);
  return json.length <= MAX_INLINE_INPUT_LENGTH && !json.includes(BASE64_ZIP_SIGNATURE);
}

/** Runs the tasks of large menus in a child process, so that they do not block diners' requests. */
export class ImportPool {
  private readonly processes: Pool;

  constructor(script: WorkerScript) {
    this.processes = createProcessPool(script, 1);
  }

  async runTask<Name extends keyof ImportTasks>(
    name: Name,
    ...parameters: Parameters<ImportTasks[Name]>
  ): Promise<Awaited<ReturnType<ImportTasks[Name]>>> {
    return isSmallInput(parameters)
      ? Reflect.apply(IMPORT_TASKS[name], undefined, parameters)
      : await this.processes.exec(name, parameters).timeout(TASK_TIMEOUT_MS);
  }

  async close(): Promise<void> {
    await this.processes.terminate(true);
  }
}
