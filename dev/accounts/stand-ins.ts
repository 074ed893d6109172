import type { Environment } from '../../apps/server/src/settings';

export interface AccountStandIns {
  /** The settings that point a server at these stand-ins. */
  environment: Environment;
  close(): Promise<void>;
}

export async function startAccountStandIns(_options: { printsLinks: boolean }): Promise<AccountStandIns> {
  return { environment: {}, close: () => Promise.resolve() };
}
