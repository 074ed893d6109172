import { isRightToLeft } from '@menu/food';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { getDeviceLanguage } from '../../i18n/get-device-language';
import { LanguageProvider } from '../../i18n/language-provider';
import { useServices } from '../../services/services-context';
import { useDirection } from '../../ui';
import { useSettings, useUpdateSettings } from './use-settings';

/** Provides the display language, and restarts the app when that language needs the other direction. */
export function DisplayLanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { localization, system } = useServices();
  const { language = getDeviceLanguage(localization), restartDirection } = useSettings();
  const updateSettings = useUpdateSettings();
  const currentDirection = useDirection();
  const requiredDirection = isRightToLeft(language) ? 'rtl' : 'ltr';

  useEffect(() => {
    localization.setRightToLeft(requiredDirection === 'rtl');
    // `restartDirection` prevents a restart loop on a device where the restart has no effect.
    if (requiredDirection === currentDirection || requiredDirection === restartDirection) return;
    updateSettings({ restartDirection: requiredDirection }).then(system.restartApp).catch(console.warn);
  }, [currentDirection, localization, requiredDirection, restartDirection, system, updateSettings]);

  return <LanguageProvider language={language}>{children}</LanguageProvider>;
}
