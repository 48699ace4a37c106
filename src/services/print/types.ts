export interface Printer {
  /**
   * Hands A4 pages to the user: as a PDF in the share sheet on a phone, and in the print dialog in a browser.
   * `margin` repeats the document's own `@page` margin, in points, for iOS, which ignores that rule.
   */
  offer(name: string, html: string, margin?: number): Promise<void>;
}
