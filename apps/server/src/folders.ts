import { resolve } from 'node:path';

// The package's bundle is in `dist`, beside `src`. Only a file at this depth finds the same folders from both.
export const REFERENCE_DIR = resolve(import.meta.dirname, '../reference');
export const WEB_BUILD_DIR = resolve(import.meta.dirname, '../../mobile/dist');
