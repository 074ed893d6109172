import { buildDishes, type DemoRestaurant } from '../demo-restaurant';

const dishes = buildDishes('EUR', {
  Antipasti: [
    [
      'Bruschetta al pomodoro',
      6,
      'Pane tostato con pomodoro fresco e basilico',
      'pane (farina di grano, acqua, lievito, sale); pomodori; aglio; basilico; olio extravergine di oliva',
    ],
    [
      'Insalata caprese',
      10.5,
      'Mozzarella di bufala, pomodoro e basilico',
      'mozzarella di bufala; pomodori; basilico; olio extravergine di oliva; sale',
    ],
    [
      'Prosciutto e melone',
      11,
      'Prosciutto di Parma con melone fresco',
      'prosciutto crudo (carne di maiale, sale); melone',
    ],
    [
      'Carpaccio di manzo',
      13,
      'Con rucola e scaglie di parmigiano',
      'manzo; rucola; parmigiano; limone; olio di oliva; pepe nero',
    ],
    [
      'Vitello tonnato',
      13.5,
      'Fettine di vitello con salsa al tonno e capperi',
      'vitello; tonno; maionese; acciughe; capperi',
    ],
    [
      'Insalata di polpo',
      14,
      'Polpo con patate e prezzemolo',
      'polpo; patate; sedano; prezzemolo; limone; olio di oliva',
    ],
    [
      'Fiori di zucca fritti',
      9,
      'Ripieni di ricotta e acciughe',
      'fiori di zucca; ricotta; acciughe; farina di grano; olio di girasole',
      { isSoldOut: true },
    ],
    ['Antipasto della casa', 16, 'Selezione di salumi, formaggi e verdure', ''],
  ],
  Primi: [
    ['Pesto alla genovese', 12.5, 'Trofie al pesto', 'basilico; pinoli; parmigiano; grano'],
    [
      'Spaghetti alla carbonara',
      13,
      'Con guanciale croccante e pecorino romano',
      'spaghetti (semola di grano duro, acqua); uova; guanciale; pecorino romano; pepe nero',
    ],
    [
      'Spaghetti alle vongole',
      16,
      'Con aglio, vino bianco e prezzemolo',
      'spaghetti (semola di grano duro, acqua); vongole; vino bianco; aglio; prezzemolo; olio di oliva',
    ],
    [
      'Tagliatelle al ragù',
      13.5,
      'Pasta fresca fatta in casa',
      'farina di grano; uova; manzo; maiale; pomodori; sedano; carote; cipolla; vino rosso',
    ],
    [
      "Penne all'arrabbiata",
      10,
      'Con salsa di pomodoro piccante',
      'penne (semola di grano duro, acqua); pomodori; aglio; peperoncino; olio di oliva',
    ],
    [
      'Risotto ai funghi',
      15,
      'Con porcini freschi e parmigiano',
      'riso; funghi porcini; brodo vegetale; burro; parmigiano; cipolla; vino bianco',
    ],
    [
      'Ravioli di ricotta e spinaci',
      13,
      'Con burro e salvia',
      'farina di grano; uova; ricotta; spinaci; burro; salvia; noce moscata',
    ],
    ['Gnocchi al gorgonzola e noci', 13, '', 'patate; farina di grano; uova; gorgonzola; panna; noci'],
    [
      'Minestrone',
      9,
      'Zuppa di verdure di stagione',
      'fagioli; zucchine; carote; patate; sedano; cipolla; pomodori; olio di oliva',
    ],
    ['Zuppa del giorno', 9, '', ''],
  ],
  Secondi: [
    [
      'Tagliata di manzo',
      22,
      'Con rucola e pomodorini',
      'manzo; rucola; pomodorini; rosmarino; olio di oliva; sale',
      { declaration: { contains: [], mayContain: [], isComplete: true } },
    ],
    [
      'Spiedini di pollo',
      16,
      'Pollo alla griglia con salsa di arachidi',
      'pollo; salsa di arachidi; peperoni; cipolla',
    ],
    [
      'Cotoletta alla milanese',
      21,
      'Vitello impanato e fritto nel burro',
      'vitello; uova; pangrattato; burro; limone',
    ],
    ['Pollo arrosto', 16.5, 'Con patate e salsa della casa', 'pollo; patate; rosmarino; salsa della casa'],
    ['Rombo al forno con patate', 24, '', 'rombo; patate; rosmarino; olio di oliva; sale'],
    [
      'Fritto misto di mare',
      19,
      'Calamari, gamberi e alici',
      'calamari; gamberi; alici; farina di grano; olio di girasole; limone',
    ],
    ['Frittata di zucchine', 10, 'Con menta fresca', 'uova; zucchine; cipolla; menta; olio di oliva; sale'],
    [
      'Parmigiana di melanzane',
      13,
      'Melanzane al forno con pomodoro e mozzarella',
      'melanzane; pomodori; mozzarella; parmigiano; basilico; olio di oliva',
    ],
    ['Pesce del giorno', null, 'Alla griglia o al forno', ''],
  ],
  Pizze: [
    [
      'Pizza margherita',
      8.5,
      'Pomodoro, mozzarella e basilico',
      'farina di grano; acqua; lievito; sale; pomodori; mozzarella; basilico',
    ],
    [
      'Pizza marinara',
      7,
      'Pomodoro, aglio e origano',
      'farina di grano; acqua; lievito; sale; pomodori; aglio; origano; olio di oliva',
    ],
    ['Pizza diavola', 10.5, 'Pomodoro, mozzarella e salame piccante (1, 7)', ''],
    [
      'Pizza mortadella e pistacchio',
      13,
      'Con burrata',
      'farina di grano; acqua; lievito; sale; mortadella; burrata; pistacchi',
    ],
  ],
  Contorni: [
    [
      'Verdure grigliate',
      6,
      'Zucchine, melanzane e peperoni',
      'zucchine; melanzane; peperoni; olio di oliva; sale',
    ],
    ['Patate al forno', 5, 'Con rosmarino', 'patate; rosmarino; olio di oliva; sale'],
    ['Patate fritte', 5, '', 'patate; olio di girasole; sale'],
    ['Insalata mista', 5, '', 'lattuga; pomodori; carote; finocchio; olio di oliva; aceto balsamico'],
  ],
  Dolci: [
    ['Tiramisù', 7, 'Fatto in casa', 'mascarpone; uova; savoiardi; caffè; zucchero; cacao'],
    ['Panna cotta', 6.5, 'Con frutti di bosco', 'panna; zucchero; gelatina; vaniglia; lamponi; mirtilli'],
    [
      'Torta al cioccolato',
      7,
      'Può contenere tracce di arachidi',
      'cioccolato fondente; mandorle; burro; uova; zucchero',
    ],
    ['Sorbetto al limone', 5, '', 'acqua; zucchero; succo di limone'],
    ['Gelato artigianale', 5.5, 'Vaniglia, nocciola o pistacchio', ''],
  ],
  Bevande: [
    ['Acqua minerale', 2.5, 'Naturale o frizzante', 'acqua'],
    [
      'Vino rosso della casa',
      5,
      'Al bicchiere',
      'vino rosso',
      { declaration: { contains: ['sulphites'], mayContain: [], isComplete: true } },
    ],
    ['Birra artigianale', 6, '', "acqua; malto d'orzo; luppolo; lievito"],
    ['Caffè espresso', 1.5, '', 'caffè'],
  ],
});

export const SOLE: DemoRestaurant = {
  name: 'Trattoria Sole',
  menuCode: 'SOLE',
  menuLanguage: 'it',
  currency: 'EUR',
  stampsForReward: 10,
  rewardText: 'Un dolce gratis',
  content: {
    dishes,
    components: [{ name: 'brodo vegetale', ingredients: ['acqua', 'sedano', 'carote', 'cipolla', 'sale'] }],
    kitchenRisks: [{ kind: 'shared_fryer', allergenCodes: ['gluten', 'fish', 'crustaceans', 'molluscs'] }],
  },
};
