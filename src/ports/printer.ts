export interface Printer {
  /** Opens the platform's print dialog, which can also save a PDF. */
  printHtml(html: string): Promise<void>;
}
