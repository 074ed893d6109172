import { useState, type ReactElement } from 'react';
import { ImportPreviewPane } from './import-preview-pane';
import { SourcePicker, type ImportSource } from './source-picker';

export function MenuImportScreen(): ReactElement {
  const [source, setSource] = useState<ImportSource>();
  return source ? (
    <ImportPreviewPane source={source} onCancel={() => setSource(undefined)} />
  ) : (
    <SourcePicker onPick={setSource} />
  );
}
