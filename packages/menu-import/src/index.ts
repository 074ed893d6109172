export { exportMenuCsv } from './export-menu';
export { ImportError } from './import-error';
export { mergeImportedDishes } from './merge-import';
export { parseMenuFile, parseMenuText, type ParseOptions } from './parse-menu';
