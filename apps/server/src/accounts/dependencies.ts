import type { CoreDependencies } from '../context';

export type AccountDependencies = object;

export async function createAccountDependencies(_core: CoreDependencies): Promise<AccountDependencies> {
  return {};
}
