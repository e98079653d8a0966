import * as Print from "expo-print";

// A4 in points. iOS ignores the CSS @page margins, and only iOS reads `margins`.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
};

export const printer = {
  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },

  /** Resolves to the URI of a temporary PDF file. */
  async renderPdf(html) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_OPTIONS });
    return uri;
  },
};
