import type { TestServerProcess } from '../../dev/server/spawn-test-server';
import type { PageOptions, PreviewPage } from '../harness/preview-page';

export interface ScenarioPage extends PreviewPage {
  saveScreenshot(name: string): Promise<void>;
}

/** The argument of `captureScreens`, which each file in scenarios/ exports. */
export interface ScenarioContext {
  server: TestServerProcess;
  /** Opens a fresh install at Onboarding. */
  openApp(options?: Pick<PageOptions, 'isCameraDenied'>): Promise<ScenarioPage>;
}
