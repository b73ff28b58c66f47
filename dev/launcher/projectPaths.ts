import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
/** Ignored by Git: builds, logs and screenshots. */
export const ARTIFACTS_DIRECTORY = path.join(ROOT_DIRECTORY, '.artifacts');
export const PREVIEW_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'preview');
