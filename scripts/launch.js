// The entry of every npm script. It and `launcher/` are plain JavaScript, because Node 20 must be able to run them.
import { fileURLToPath } from 'node:url';
import { launch } from './launcher/index.js';

await launch(new URL('main.ts', import.meta.url), fileURLToPath(new URL('../.cache', import.meta.url)));
