import { useEffect } from 'react';
import { useServices } from './services-context';
import { useIsScreenActive } from './use-is-screen-active';

/** Keeps the display bright and awake while the calling screen is shown to another person. */
export function usePresentationMode(): void {
  const { display } = useServices();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return;
    display.startPresentation().catch(console.warn);
    return () => void display.stopPresentation().catch(console.warn);
  }, [display, isScreenActive]);
}
