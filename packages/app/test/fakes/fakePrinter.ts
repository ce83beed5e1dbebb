import type { Printer } from "../../src/services/Printer";

export interface FakePrinter extends Printer {
  printedDocuments: string[];
}

/** Records each HTML document and returns a PDF header in place of its pages. */
export function createFakePrinter(): FakePrinter {
  const printedDocuments: string[] = [];
  return {
    printedDocuments,
    async renderPdf(html) {
      printedDocuments.push(html);
      return new TextEncoder().encode("%PDF-1.4\n");
    },
  };
}
