import type { AppServices } from './app-services';
import { createRequiredContext } from './create-required-context';

export const [ServicesProvider, useServices] = createRequiredContext<AppServices>('services');
