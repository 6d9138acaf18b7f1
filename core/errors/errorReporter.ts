/** An event that the listener is told about. The interface maps each one to a message. */
export type Notice =
  | 'unplayableFile'
  | 'noPlayableTracks'
  | 'onlyShortTracks'
  | 'streamUnavailable'
  | 'scanFailed'
  | 'saveFailed';

export interface ErrorReporter {
  /** Appends to the on-device error log. `operation` is the name of the function that failed. */
  logError(operation: string, error: unknown): void;
  showNotice(notice: Notice): void;
}

/** Logs a failed write, and tells the listener that their change was not saved. */
export function reportSaveFailure(
  errorReporter: ErrorReporter,
  operation: string,
  error: unknown,
): void {
  errorReporter.logError(operation, error);
  errorReporter.showNotice('saveFailed');
}
