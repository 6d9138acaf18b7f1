export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface DocumentPicker {
  /** Resolves to null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Offers the text, encoded as UTF-8, through the system's share sheet. */
  shareDocument(document: TextDocument): Promise<void>;
}
