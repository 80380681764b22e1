import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/domain/documentOptions';

import type { PdfService } from '../pdf';
import type { ExportCache } from './exportCache';
import { hasErrorCode } from './hasErrorCode';

const RENDER_TIMEOUT_MILLISECONDS = 60_000;

const NATIVE_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Returns the URI of the rendered file. */
function renderWithTimeout(options: FilePrintOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering timed out after ${RENDER_TIMEOUT_MILLISECONDS} ms`)),
      RENDER_TIMEOUT_MILLISECONDS,
    );
    printToFileAsync(options)
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createExpoPdf(exportCache: ExportCache): PdfService {
  // Concurrent renders can hang.
  const renderMutex = new Mutex();
  // iOS ignores `@page` before 18.2. Android ignores `margins`, and would apply the system font scale.
  const isIos = Platform.OS === 'ios';
  const platformOptions = isIos ? { margins: NATIVE_MARGINS } : { textZoom: 100 };

  return {
    pageMarginMode: isIos ? 'native' : 'css',

    async createPdf({ html, fileName, paperSize }) {
      const renderedUri = await renderMutex.runExclusive(() =>
        renderWithTimeout({ html, ...PAPER_DIMENSIONS[paperSize], ...platformOptions }),
      );
      const file = exportCache.allocateFile(fileName);
      await new File(renderedUri).move(file);
      return file.uri;
    },

    async printPdf(uri) {
      try {
        // Android resolves when the dialog opens, so it never reports a cancellation.
        await printAsync({ uri });
        return 'printed';
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) return 'cancelled';
        throw error;
      }
    },
  };
}
