import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findProgram } from '../../scripts/launcher/find-program.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'Chromium', 'Google Chrome'];
const USUAL_FOLDERS = [
  '/Applications/Chromium.app/Contents/MacOS',
  '/Applications/Google Chrome.app/Contents/MacOS',
  'C:/Program Files/Google/Chrome/Application',
];
const STAY_OFF_THE_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: process.env.SCREENSHOTS === '1' ? 2 : 1,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

export function chromiumOptions(moreFlags: string[] = []): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || findProgram(NAMES, USUAL_FOLDERS);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--disable-gpu', ...STAY_OFF_THE_NETWORK, ...moreFlags] };
}
