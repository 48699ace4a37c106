/** A file that the user handed to the app. It can be read any number of times, until the next one is picked or opened. */
export interface PickedFile {
  /** Another app's file may come without a name, so tell formats apart by their content. */
  name: string | null;
  /** In bytes, known before anything is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
  /** The content a piece at a time. */
  chunks(): AsyncIterable<Uint8Array>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** How files come into the app and leave it. */
export interface Files {
  /** Gives null where the user backs out. */
  pick(): Promise<PickedFile | null>;
  /** The file that another app sent with "open with". */
  open(uri: string): Promise<PickedFile>;
  /**
   * Streams what `produce` writes to a temporary file, then offers that in the share sheet. Nothing is offered if
   * `produce` fails. It also resolves where the user closes the sheet, so it does not show that the file was kept.
   */
  share(name: string, mimeType: string, produce: (write: WriteBytes) => Promise<void>): Promise<void>;
}
