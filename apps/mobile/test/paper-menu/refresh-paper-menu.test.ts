import { LEXICON_VERSION } from '@menu/food';
import {
  buildPaperMenu,
  createDraft,
  refreshPaperMenu,
} from '../../src/features/paper-menu/build-paper-menu';

function createSavedMenu() {
  const draft = createDraft([{ text: 'Arachidi', role: 'dish', isUnreadable: false }], 'it');
  return refreshPaperMenu(buildPaperMenu({ id: 'paper:1', version: 1, confirmedAt: 0 }, draft), 'en');
}

test('a current menu is returned unchanged', () => {
  const menu = createSavedMenu();
  expect(refreshPaperMenu(menu, 'en')).toBe(menu);
});

test('a menu is translated into a new display language', () => {
  expect(refreshPaperMenu(createSavedMenu(), 'es').dishes[0].translation.name.text).toMatch(/cacahuete/i);
});

test('a menu of an older lexicon is analysed again', () => {
  const menu = createSavedMenu();
  const outdatedMenu = {
    ...menu,
    dishes: [],
    paperSource: { ...menu.paperSource, lexiconVersion: `before ${LEXICON_VERSION}` },
  };
  expect(refreshPaperMenu(outdatedMenu, 'en')).toEqual(menu);
});
