import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/server');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');
