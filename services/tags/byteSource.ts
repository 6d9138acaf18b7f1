/** An open, read-only file. */
export interface ByteSource {
  sizeBytes: number;
  /** The range is never empty and never extends past sizeBytes. */
  readBytes(offset: number, length: number): Uint8Array | Promise<Uint8Array>;
  close(): void;
}
