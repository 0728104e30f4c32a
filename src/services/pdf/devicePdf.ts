import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { PdfService } from './pdfService';

/**
 * The previous file is deleted here and not after sharing, because on Android the receiving app may
 * still be reading it when the share sheet closes.
 */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'records');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function createDevicePdf(): PdfService {
  return {
    isSharingAvailable: isAvailableAsync,

    async printToFile({ html, paper: { width, height, margins }, fileName }) {
      const namedFile = new File(createEmptyDirectory(), fileName);
      // iOS takes `margins`, and Android the @page rule of the HTML. Without textZoom, Android
      // would apply the text size of the phone.
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      const printedFile = new File(uri);
      try {
        await printedFile.move(namedFile, { overwrite: true });
      } catch (error) {
        printedFile.delete();
        throw error;
      }
      return namedFile.uri;
    },

    shareFile: (fileUri) =>
      shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  };
}
