export interface MusicImportResult {
  importedCount: number;
  /** Files that are not audio, or that the library already holds. */
  skippedCount: number;
  failedCount: number;
}

/** Copies picked audio into the app's storage. Each method resolves to null on cancellation. */
export interface MusicImporter {
  importFiles(): Promise<MusicImportResult | null>;
  importDirectory(): Promise<MusicImportResult | null>;
}
