import { useServices } from './services-context';
import { useIsAppInForeground } from './use-is-screen-active';

/** The time of this render. The caller also renders on each return from the background. */
export function useCurrentTime(): number {
  useIsAppInForeground();
  return useServices().clock.now();
}
