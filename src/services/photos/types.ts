/** The folder of item photos. Items store a file name only, since the folder's path changes when iOS updates the app. */
export interface PhotoFolder {
  names(): Promise<string[]>;
  /** Base64, as a backup holds it, since the phone converts that outside JavaScript. */
  readBase64(name: string): Promise<string>;
  writeBase64(name: string, base64: string): Promise<void>;
  /** Copies in the file that the image tools wrote at `uri`. */
  copyIn(name: string, uri: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** An address that an `Image` can show. */
  uriOf(name: string): Promise<string>;
}
