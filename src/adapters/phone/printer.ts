import { printAsync } from 'expo-print';

import type { Printer } from '@/ports/printer';

/** In points. iOS ignores the document's `@page` margins, and Android ignores these. */
const PRINT_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const phonePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PRINT_MARGINS });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
