export interface ShareRequest {
  uri: string;
  format: 'pdf' | 'json';
  /** The file's name, which heads the system sheet. */
  title: string;
  /** The window rectangle that the iPad popover points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Resolves when the system sheet closes, whether or not the user sent the file. */
  shareFile(request: ShareRequest): Promise<void>;
}

export interface Printing {
  /** Renders `html` on A4 pages and resolves to the URI of the PDF in the cache. */
  printToPdf(html: string): Promise<string>;
}
