import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
/** Imported by the app. */
export const GENERATED_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/data');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
/** The document root of the data host. */
export const HOST_DIRECTORY = path.join(BUILD_DIRECTORY, 'host');
