export interface Printer {
  /** Lays out a self-contained HTML document on A4 pages and returns the PDF. */
  renderPdf(html: string): Promise<Uint8Array>;
}
