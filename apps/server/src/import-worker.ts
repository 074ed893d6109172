import workerpool from 'workerpool';
import { IMPORT_TASKS } from './menu-editor/import-tasks';

// The entry point of the process that imports and exports large menus.
workerpool.worker(IMPORT_TASKS);
