import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { z } from 'zod';
import type { Sharing } from '../services/app-services';

/** For iOS, which ignores the margins of `@page`. */
const PAGE_MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };

/** On iOS, closing the print dialog rejects with this code. */
const printCancellationSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareHtmlAsPdf(html) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS_PT });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS_PT });
    } catch (error) {
      if (!printCancellationSchema.safeParse(error).success) throw error;
    }
  },
};
