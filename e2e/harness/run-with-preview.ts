import { buildMenuUrl } from '@menu/contract';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import serveDirectory from 'sirv';
import { spawnTestServer, type TestServerProcess } from '../../dev/server/spawn-test-server';
import { createCameraVideo } from './create-camera-video';
import { launchChromium } from './launch-chromium';
import { runExpo } from './run-expo';

export interface Preview {
  url: string;
  server: TestServerProcess;
  browser: Browser;
}

/**
 * Exports and serves the browser preview, starts a server with the demo data and Chromium, runs
 * `runTask`, and stops them all. The camera shows the QR code of `cameraMenuCode`.
 */
export async function runWithPreview(
  { cameraMenuCode }: { cameraMenuCode?: string },
  runTask: (preview: Preview) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'menu-preview-'));
  const disposers: (() => unknown)[] = [() => rm(directory, { recursive: true })];
  try {
    const server = await spawnTestServer();
    disposers.push(server.close);

    const videoPath = path.join(directory, 'camera.y4m');
    await writeFile(videoPath, createCameraVideo(cameraMenuCode && buildMenuUrl(server.url, cameraMenuCode)));
    const browser = await launchChromium(videoPath);
    disposers.push(() => browser.close());

    const siteDirectory = path.join(directory, 'site');
    await runExpo('dev/preview', [
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      siteDirectory,
    ]);
    const fileServer = createServer(serveDirectory(siteDirectory, { single: true })).listen(0, '127.0.0.1');
    disposers.push(() => fileServer.close());
    await once(fileServer, 'listening');

    await runTask({ url: `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`, server, browser });
  } finally {
    for (const disposeResource of disposers.reverse()) await disposeResource();
  }
}
