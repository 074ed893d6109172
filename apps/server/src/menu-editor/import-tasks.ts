import type { DraftMenu, ImportPreview, ImportPreviewRequest } from '@menu/contract';
import {
  exportMenuCsv,
  mergeImportedDishes,
  parseMenuFile,
  parseMenuText,
  type ParseOptions,
} from '@menu/menu-import';

async function previewImport(
  menu: DraftMenu,
  source: ImportPreviewRequest['source'],
  sourceLanguages: string[],
  options: ParseOptions,
): Promise<ImportPreview> {
  const parsedMenu =
    'fileBase64' in source
      ? await parseMenuFile(Buffer.from(source.fileBase64, 'base64'), options)
      : parseMenuText(source.pastedText, options);
  return { ...parsedMenu, summary: mergeImportedDishes(menu, parsedMenu.dishes, sourceLanguages).summary };
}

/** The CPU-bound steps of import and export. Their arguments and results can be sent between processes. */
export const IMPORT_TASKS = { previewImport, mergeImportedDishes, exportMenuCsv };
