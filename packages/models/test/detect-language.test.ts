import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '@menu/food';
import { beforeAll, expect, it } from 'vitest';
import { loadModels, type Models } from '../src';

let models: Models;

beforeAll(async () => {
  models = await loadModels();
});

function readSampleMenu(language: string) {
  return readFileSync(path.join(__dirname, 'sample-menus', `${language}.txt`), 'utf8');
}

it.each(LANGUAGE_CODES)('detects the %s sample menu', (language) => {
  expect(models.detectLanguage(readSampleMenu(language))).toBe(language);
});

it('overrides a fallback language that the text contradicts', () => {
  expect(models.detectLanguage(readSampleMenu('it'), 'es')).toBe('it');
});

it('detects Japanese written in kanji alone', () => {
  expect(models.detectLanguage('刺身定食\n親子丼\n味噌汁\n枝豆\n冷奴\n唐揚\n焼鳥\n餃子\n納豆\n天丼')).toBe(
    'ja',
  );
});

it('detects an English menu of Italian dishes', () => {
  const dishes = [
    'Bruschetta al pomodoro: toasted bread with tomatoes and basil',
    'Spaghetti alla carbonara with guanciale and pecorino',
    'Risotto ai funghi porcini',
    'Saltimbocca alla romana served with potatoes',
    'Pizza quattro formaggi',
    'Panna cotta with berries',
  ];
  expect(models.detectLanguage(dishes.join('\n'))).toBe('en');
});

it('names a language that has no lexicon', () => {
  const text =
    'Šaltibarščiai su karštomis bulvėmis\nCepelinai su mėsa ir spirgučiais\nKepta duona su česnaku ir sūriu\nBulviniai blynai su grietine\nRūkyta kiaulės ausis';
  expect(models.detectLanguage(text, 'en')).toBe('lt');
});

it.each(['pizza', '12,50', 'zqxvk'])('returns the fallback language for the ambiguous text "%s"', (text) => {
  expect(models.detectLanguage(text, 'da')).toBe('da');
});
