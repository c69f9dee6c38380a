#!/usr/bin/env node
// The `vehicle-companion` command of the installed package, whose own folder may be read-only.
import { homedir } from 'node:os';
import path from 'node:path';
import { launch } from './launcher/index.js';

const userCache = process.env.XDG_CACHE_HOME || process.env.LOCALAPPDATA || path.join(homedir(), '.cache');
const cache = path.join(userCache, 'vehicle-companion');

await launch(new URL('../apps/server/dist/main.js', import.meta.url), cache);
