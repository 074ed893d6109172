import { existsSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Launches the system's Chromium. With `videoPath`, it has a camera that shows that Y4M file. */
export function launchChromium(videoPath?: string): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: videoPath
      ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`]
      : [],
  });
}
