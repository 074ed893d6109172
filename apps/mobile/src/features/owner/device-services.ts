import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { OwnerServices } from './services';

export function createOwnerServices(): OwnerServices {
  return {
    async pickDocument() {
      // No type filter: document providers disagree on the MIME types of CSV, TSV and JSON-LD files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
    },
  };
}
