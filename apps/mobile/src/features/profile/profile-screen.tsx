import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { AccountSection } from '../accounts/entry-points';
import { OwnerEntryRow } from '../owner/entry-points';
import { DisplayLanguageRow } from '../settings/display-language-row';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <DisplayLanguageRow />
      <AccountSection />
      <OwnerEntryRow />
    </Screen>
  );
}
