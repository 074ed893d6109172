import 'i18next';
import type accounts from './locales/en/accounts.json';
import type common from './locales/en/common.json';
import type home from './locales/en/home.json';
import type loyalty from './locales/en/loyalty.json';
import type menu from './locales/en/menu.json';
import type names from './locales/en/names.json';
import type owner from './locales/en/owner.json';
import type paper from './locales/en/paper.json';
import type profile from './locales/en/profile.json';
import type waiter from './locales/en/waiter.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      accounts: typeof accounts;
      common: typeof common;
      home: typeof home;
      loyalty: typeof loyalty;
      menu: typeof menu;
      names: typeof names;
      owner: typeof owner;
      paper: typeof paper;
      profile: typeof profile;
      waiter: typeof waiter;
    };
  }
}
