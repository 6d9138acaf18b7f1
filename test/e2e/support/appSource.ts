import { createExportFrontend, createMetroFrontend } from '@/dev/server/frontend';

/** An export directory or a dev server's URL. playwright.config.ts supplies the default. */
export const APP_SOURCE = String(process.env.TRACKFOLD_APP);

export const IS_DEV_SERVER = APP_SOURCE.startsWith('http://');

export function createFrontend() {
  return IS_DEV_SERVER ? createMetroFrontend(APP_SOURCE) : createExportFrontend(APP_SOURCE);
}
