import { describe, expect, it } from 'vitest';
import { LANGUAGE_CODES, translateText } from '../src';
import { PARAPHRASE_LOADERS } from '../src/data/data-loaders';
import { summariseDish } from './dish-builders';

describe('grammar', () => {
  it.each([
    ['it', 'en', 'risotto ai funghi', 'mushroom risotto'],
    ['it', 'en', 'Rombo al forno con patate', 'Baked turbot with potatoes'],
    ['es', 'de', 'champiñones empanados', 'panierte Champignons'],
    ['es', 'en', 'Ensalada de pera y nueces', 'Pear and walnut salad'],
    ['en', 'de', 'Pumpkin soup with toasted almonds', 'Kürbissuppe mit gerösteten Mandeln'],
    ['en', 'it', 'smoked aubergines', 'melanzane affumicate'],
    ['en', 'fr', 'lamb shoulder', "épaule d'agneau"],
    ['en', 'ru', 'rice with prawns', 'рис с креветками'],
    ['de', 'en', 'Lachsfilet ohne Dill', 'Salmon fillet without dill'],
    ['ja', 'en', 'トマトのサラダ', 'Tomato salad'],
  ])('translates %s to %s: "%s" as "%s"', (from, to, text, expected) => {
    expect(translateText(text, from, to).text).toBe(expected);
  });
});

describe('descriptions', () => {
  it.each([
    ['it', 'en', 'I nostri primi', 'First courses'],
    ['it', 'en', 'Spaghetti alla carbonara', 'Spaghetti carbonara'],
    ['it', 'en', 'Dolci', 'Desserts'],
    ['ja', 'en', '飲み物', 'Drinks'],
    ['it', 'en', 'Pizza mortadella e pistacchio', 'Pizza with mortadella and pistachio'],
    ['it', 'en', 'Pane casereccio', 'Homemade bread'],
    ['it', 'ar', 'pasta fresca', 'معكرونة طازجة'],
    ['it', 'ja', "Linguine all'astice", 'ロブスターのリングイネ'],
    ['it', 'ja', 'Ravioli ripieni di zucca, saltati', 'かぼちゃ入りラビオリ、ソテー'],
    ['es', 'en', 'Almendras tostadas', 'Toasted almonds'],
    ['es', 'en', 'Croquetas (6 uds.)', 'Croquettes (6 pieces)'],
    ['es', 'en', 'De ternera y cerdo', 'Beef and pork'],
    ['es', 'de', 'Tosta de sardina ahumada con tomate', 'Toast mit geräucherter Sardine und Tomate'],
    ['es', 'ja', 'Lomo de bacalao confitado', 'たらのロースのコンフィ'],
    ['fr', 'en', 'Filet de bœuf sauce au poivre', 'Beef fillet with peppercorn sauce'],
    ['fr', 'en', 'jus au thym', 'thyme jus'],
    ['fr', 'en', 'Poire au vin rouge et aux épices', 'Pear with red wine and spices'],
    ['fr', 'en', 'Mousse au chocolat noir', 'Dark chocolate mousse'],
    ['ja', 'en', 'えびとほたてのトマトスープ', 'Prawn and scallop tomato soup'],
    ['fr', 'ar', 'Velouté de potiron', 'شوربة كريمية باليقطين'],
    ['de', 'en', 'eine Kugel Vanilleeis', 'scoop of vanilla ice cream'],
    ['de', 'en', 'Ingwer-Karottensuppe', 'Ginger and carrot soup'],
    ['en', 'de', 'Cream of mushroom soup', 'Pilzcremesuppe'],
    ['en', 'de', 'Salted caramel cheesecake', 'Käsekuchen mit gesalzenem Karamell'],
    ['en', 'de', 'Grilled chicken salad', 'Salat mit gegrilltem Hähnchen'],
    ['en', 'de', 'Honey glazed ham', 'Glasierter Schinken mit Honig'],
    ['en', 'ja', 'Honey glazed ham, rice and peas', 'ハムのグラッセ はちみつ添え、ライス、グリーンピース'],
    ['en', 'de', '28 day aged ribeye', '28 Tage gereiftes Entrecôte'],
    ['en', 'de', 'Tenderstem broccoli', 'Tenderstem-Brokkoli'],
    ['ja', 'en', 'ホタテのバター焼き', 'Grilled scallops with butter'],
    ['ja', 'de', 'あさりの酒蒸し', 'Gedämpfte Venusmuscheln in Sake'],
    ['tr', 'en', 'Izgara tavuk, bulgur pilavı ile', 'Grilled chicken, with bulgur pilaf'],
    ['tr', 'de', 'Fıstıklı Baklava', 'Pistazienbaklava'],
  ])('translates %s to %s: "%s" as "%s"', (from, to, text, expected) => {
    expect(translateText(text, from, to).text).toBe(expected);
  });
});

describe('attachment', () => {
  it.each([
    ['coordinated adjectives', 'it', 'en', 'insalata mista o verde', 'mixed or green salad'],
    ['an alternative to half of a name', 'it', 'en', 'patate fritte o al forno', 'fried or baked potatoes'],
    ['an adverb', 'fr', 'en', 'légumes finement émincés', 'finely sliced vegetables'],
    ['a method shared by a list', 'ja', 'en', '豚肉と大根の煮物', 'Simmered pork and daikon'],
    ['a method after a cut', 'fr', 'en', "épaule d'agneau confite", 'confit lamb shoulder'],
    ['a participle after its means', 'de', 'en', 'In Butter geschwenkte Spätzle', 'Spätzle tossed in butter'],
    ['a list on a board', 'it', 'en', 'tagliere di salumi e formaggi', 'board of cured meats and cheeses'],
    [
      'a list before its dish',
      'en',
      'de',
      'Tomato, basil and burrata salad',
      'Salat mit Tomate, Basilikum und Burrata',
    ],
    [
      'an adjective before such a list',
      'en',
      'it',
      'cold leek and potato soup',
      'zuppa fredda di porro e patate',
    ],
    [
      'toppings without a preposition',
      'fr',
      'en',
      'crêpe banane chocolat',
      'crêpe with banana and chocolate',
    ],
    ['a sauce after its dish', 'ja', 'en', 'オムレツタルタルソース', 'Omelette with tartare sauce'],
    ['a seasoning before its method', 'ja', 'en', '鶏肉のマーマレード焼き', 'Grilled chicken with marmalade'],
    ['a measure after its food', 'ja', 'en', '餃子6個', 'Gyoza (6 pieces)'],
    ['a place name', 'es', 'de', 'Gambas de Zorblat', 'Zorblat-Garnelen'],
    ['a genitive after "with"', 'pl', 'en', 'Pierś z kaczki', 'Duck breast'],
    ['a flavour marked by a clitic', 'ar', 'en', 'دجاج مع أرز بالزعفران', 'Chicken with saffron rice'],
    [
      'a flavour after a negation',
      'it',
      'en',
      'pizza senza mozzarella al pomodoro',
      'pizza without mozzarella with tomato',
    ],
    ['a partitive after a conjunction', 'fr', 'ja', 'Contient du lait et des œufs', '牛乳と卵を含む'],
    [
      'a participle at the end of its clause',
      'de',
      'en',
      'Forelle in Butter gebraten',
      'Trout fried in butter',
    ],
    ['a comma after "on"', 'en', 'ja', 'salmon on rice, salad', 'ライスにのせたサーモン、サラダ'],
    [
      'an adjective of a second ingredient',
      'en',
      'de',
      'pear and smoked trout soup',
      'Suppe mit Birne und geräucherter Forelle',
    ],
    ['a filling of the last food', 'en', 'ja', 'rice, chicken stuffed with cheese', 'ライス、チーズ入り鶏肉'],
    [
      'a means shared by two vegetables',
      'en',
      'de',
      'Honey-roasted carrots and parsnips',
      'Gebratene Karotten und Pastinaken mit Honig',
    ],
    [
      'desserts in an assortment',
      'en',
      'de',
      'Selection of ice creams and sorbets',
      'Auswahl von Eis und Sorbets',
    ],
    ['a number before a suffix', 'ja', 'en', '卵2個入り', 'With egg (2 pieces)'],
    ['an abbreviated unit', 'ro', 'en', 'Mici (4 buc.)', 'Mici (4 pieces)'],
    ['a suspended hyphen', 'de', 'it', 'Apfel- oder Mangosaft', 'Succo di mela o mango'],
    [
      'two foods without a suspended hyphen',
      'de',
      'it',
      'Lachs und Dillmayonnaise',
      'Salmone e maionese di aneto',
    ],
    ['a range of numbers', 'it', 'en', 'da 2 a 4 persone', '2–4 people'],
    ['a stock phrase', 'it', 'en', 'Un caffè gratis', 'Complimentary coffee'],
  ])('reads %s', (_, from, to, text, expected) => {
    expect(translateText(text, from, to).text).toBe(expected);
  });
});

describe('generation', () => {
  it.each([
    ['an adjective as part of a compound', 'en', 'de', 'Soup of the day', 'Tagessuppe'],
    ['a flavour as a relational adjective', 'it', 'ru', 'Sorbetto al limone', 'Лимонный сорбет'],
    [
      'a filling with "with" where "of" means "made from"',
      'it',
      'sv',
      'Ravioli di ricotta e spinaci',
      'Ravioli med ricotta och spenat',
    ],
    ['a seasoning with a preposition where "of" has none', 'en', 'ar', 'garlic spinach', 'سبانخ بالثوم'],
    ['a side ingredient after a plain food', 'fr', 'en', 'Veau aux morilles', 'Veal with morels'],
    [
      "a menu word by the name of another cuisine's equivalent",
      'de',
      'it',
      'Pizza Elsässer Art',
      "Pizza all'alsaziana",
    ],
    ['the regular plural of an English name', 'it', 'en', '10 timbri', '10 stamps'],
  ])('generates %s', (_, from, to, text, expected) => {
    expect(translateText(text, from, to).text).toBe(expected);
  });

  it('makes a predicate agree with its noun', () => {
    expect(translateText('Vitello impanato e fritto nel burro', 'it', 'ru').text).toContain('жареная');
  });
});

describe('paraphrases', () => {
  it('aligns a food after a removed word with its source range', () => {
    expect(translateText('our rice', 'en', 'it').alignments).toEqual([[4, 8, 0, 4]]);
  });

  it('aligns each part of a paraphrase with the whole source phrase', () => {
    const { alignments = [] } = translateText('cream of mushroom', 'en', 'de');
    expect(alignments.map(([start, end]) => `${start}-${end}`)).toEqual(['0-17', '0-17']);
  });

  it.each(LANGUAGE_CODES)('keep every allergen that the %s source wording contains', (language) => {
    for (const [source, paraphrase] of Object.entries(PARAPHRASE_LOADERS[language]().phrases)) {
      const { contains, possible } = summariseDish({ name: paraphrase }, language);
      const sourceAllergens = summariseDish({ name: source }, language).contains;
      expect([...contains, ...possible], source).toEqual(expect.arrayContaining(sourceAllergens));
    }
  });
});

describe('unknown text', () => {
  it('keeps an unknown word and marks its range', () => {
    expect(translateText('riso con Zorblat', 'it', 'en')).toMatchObject({
      text: 'rice with Zorblat',
      unknownRanges: [[10, 17]],
    });
  });

  it('returns mostly unknown text unchanged, with its recognised foods', () => {
    const text = 'zorblat quuxle vronk gamberi';
    expect(translateText(text, 'it', 'en')).toEqual({ text, isOriginal: true, recognisedFoods: ['prawn'] });
  });

  it('returns text in an unsupported language unchanged', () => {
    expect(translateText('wali', 'sw', 'en')).toEqual({ text: 'wali', isOriginal: true });
  });
});

it('aligns each source food with its translation', () => {
  expect(translateText('zuppa di zucca', 'it', 'en').alignments).toContainEqual([9, 14, 0, 7]);
});

it('does not join two foods into the name of a third', () => {
  const { text } = translateText('burro agli anacardi', 'it', 'en');
  expect(summariseDish({ ingredients: [text] }).contains).toEqual(['tree_nuts', 'milk']);
});
