export interface Printer {
  /** Hands A4 pages to the user: as a PDF in the share sheet on a phone, and in the print dialog in a browser. */
  offer(name: string, html: string): Promise<void>;
}
