import { describe, expect, test } from 'vitest';
import { assembleMenu, classifyLines, splitText } from '.';

function parseMenu(text, language = 'it') {
  return assembleMenu(classifyLines(splitText(text), language), language);
}

function listRows(text, language = 'it') {
  return parseMenu(text, language).dishes.map(({ section, name, description, price }) => [
    section,
    name,
    description,
    price,
  ]);
}

describe('layouts of one menu', () => {
  const EXPECTED_ROWS = [
    ['Antipasti', 'Bruschetta', 'Pane, pomodoro, aglio e basilico', 6],
    ['Antipasti', 'Caprese', 'Mozzarella di bufala e pomodoro', 10.5],
    ['Dolci', 'Tiramisù', 'con mascarpone e caffè', 7],
  ];
  const LAYOUTS = {
    'dot leaders': ([, name, description, price]) => `${name} ........ ${price.toFixed(2)} €\n${description}`,
    'blank lines between dishes': ([, name, description, price]) => `${name}  €${price}\n${description}\n`,
    'prices on their own lines': ([, name, description, price]) => `${name}\n${description}\n€ ${price}`,
    'prices before descriptions': ([, name, description, price]) => `${name}\n${price} €\n${description}\n`,
    'prices after descriptions': ([, name, description, price]) => `${name}\n${description} ${price} €`,
    'bullets and indentation': ([, name, description, price]) => `• ${name} - ${price}\n    ${description}`,
    'Markdown emphasis': ([, name, description, price]) => `**${name}** ${price} €\n${description}`,
  };

  test.each(Object.entries(LAYOUTS))('%s', (_title, formatDish) => {
    const [first, second, third] = EXPECTED_ROWS.map(formatDish);
    expect(listRows(['Antipasti', first, second, 'Dolci', third].join('\n'))).toEqual(EXPECTED_ROWS);
  });
});

test('a list without prices has one dish a line', () => {
  const names = ['Lasagne al forno', 'Risotto ai funghi', 'Spaghetti aglio, olio e peperoncino'];
  expect(parseMenu(names.join('\r\n')).dishes.map(({ name }) => name)).toEqual(names);
});

test('a list in lower case has one dish a line', () => {
  expect(parseMenu('lasagne\nrisotto\ngnocchi').dishes).toHaveLength(3);
});

test('a list in upper case has one dish a line', () => {
  expect(parseMenu('LASAGNE\nRISOTTO\nGNOCCHI').dishes).toHaveLength(3);
});

test('upper-case names without prices keep their descriptions', () => {
  expect(listRows('LASAGNE\nPasta fresca al forno\nRISOTTO\nRiso e zafferano')).toEqual([
    ['', 'LASAGNE', 'Pasta fresca al forno', null],
    ['', 'RISOTTO', 'Riso e zafferano', null],
  ]);
});

test.each(['DAL MARE', '## Dal mare', 'Dal mare:', '--- Dal mare ---'])('"%s" is a heading', (heading) => {
  expect(parseMenu(`${heading}\nBranzino\nOrata`).dishes[0].section.toLowerCase()).toBe('dal mare');
});

test('a heading before the first section is the title', () => {
  expect(parseMenu('Trattoria Luna\n\nPrimi\nLasagne 12\nGnocchi 11').title).toBe('Trattoria Luna');
});

test('a dish without a price among priced ones has its own row', () => {
  expect(listRows('Branzino 18\nOrata 17\nAragosta alla catalana\nCalamari 15\nSeppie 14')[2]).toEqual([
    '',
    'Aragosta alla catalana',
    '',
    null,
  ]);
});

test('a name that ends in a connective continues on the next line', () => {
  expect(parseMenu('Spaghetti con 12,00\nvongole\nGnocchi 11,00').dishes[0].name).toBe(
    'Spaghetti con vongole',
  );
});

test('a hyphenated word is joined', () => {
  expect(parseMenu('Pollo 12,00\ncon salsa di ara-\nchidi').dishes[0].description).toBe(
    'con salsa di arachidi',
  );
});

test('a Japanese menu is split into sections, names, descriptions and prices', () => {
  expect(listRows('【前菜】\n枝豆・・・３８０円\n冷奴　420円（税込）\n生姜、ねぎ、かつお節', 'ja')).toEqual([
    ['前菜', '枝豆', '', 380],
    ['前菜', '冷奴', '生姜、ねぎ、かつお節', 420],
  ]);
});

test('a Chinese menu is split into sections, names and prices', () => {
  expect(listRows('热菜\n宫保鸡丁……38元\n麻婆豆腐 ¥28', 'zh')).toEqual([
    ['热菜', '宫保鸡丁', '', 38],
    ['热菜', '麻婆豆腐', '', 28],
  ]);
});

test('two priced columns of pasted text give one row a dish', () => {
  const { dishes } = parseMenu('Lasagne 12,00      Branzino 18,00\nGnocchi 11,00\tOrata 17,00');
  expect(dishes.map(({ name }) => name)).toEqual(['Lasagne', 'Branzino', 'Gnocchi', 'Orata']);
});

test('a heading with nothing below it becomes a dish', () => {
  const lines = [
    { text: 'Lasagne', role: 'dish' },
    { text: 'TIRAMISÙ', role: 'heading' },
  ];
  expect(assembleMenu(lines, 'it').dishes[1].name).toBe('TIRAMISÙ');
});

test('a line of which nothing was read keeps a row', () => {
  const lines = classifyLines([{ text: '', startsParagraph: true, isUnreadable: true }], 'it');
  expect(assembleMenu(lines, 'it').dishes[0].name).toBe('[…]');
});
