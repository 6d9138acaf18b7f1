export interface MusicImportResult {
  importedCount: number;
  /** Files that are not audio, or that the library already holds. */
  skippedCount: number;
  failedCount: number;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
}

/** Called before each file is imported. */
export type ImportProgressListener = (progress: ImportProgress) => void;

/** Copies picked audio into the app's storage. Each method resolves to null on cancellation. */
export interface MusicImporter {
  importFiles(onProgress: ImportProgressListener): Promise<MusicImportResult | null>;
  importDirectory(onProgress: ImportProgressListener): Promise<MusicImportResult | null>;
}
