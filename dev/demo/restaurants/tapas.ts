import { buildDishes, type DemoRestaurant } from '../demo-restaurant';

const dishes = buildDishes('EUR', {
  'Tapas frías': [
    ['Aceitunas aliñadas', 3, 'Con ajo y tomillo', 'aceitunas; ajo; tomillo; aceite de oliva; sal'],
    [
      'Pan con tomate',
      3.5,
      'Pan tostado con tomate y aceite de oliva',
      'pan (harina de trigo, agua, levadura, sal); tomate; aceite de oliva; sal',
    ],
    ['Jamón ibérico', 18, 'Cortado a mano', 'jamón ibérico (carne de cerdo, sal)'],
    ['Queso manchego', 9.5, 'Con membrillo y nueces', 'queso manchego; membrillo; nueces'],
    [
      'Boquerones en vinagre',
      7,
      'Con ajo y perejil',
      'boquerones; vinagre de vino; ajo; perejil; aceite de oliva',
    ],
    [
      'Ensaladilla rusa',
      6.5,
      'Con atún y huevo cocido',
      'patatas; zanahoria; guisantes; atún; huevo; mayonesa',
    ],
    [
      'Gazpacho',
      6,
      'Sopa fría de tomate',
      'tomate; pepino; pimiento verde; ajo; pan; vinagre de Jerez; aceite de oliva',
    ],
    [
      'Ajoblanco',
      6.5,
      'Sopa fría de almendras con uvas',
      'almendras; pan; ajo; aceite de oliva; vinagre de Jerez; uvas',
    ],
    ['Almendras tostadas', 3.5, 'Puede contener trazas de cacahuetes', 'almendras; sal'],
    ['Tabla de embutidos', 15, 'Selección de la casa', ''],
  ],
  'Tapas calientes': [
    [
      'Tortilla de patatas',
      5.5,
      'Con cebolla',
      'huevos; patatas; cebolla; aceite de oliva; sal',
      { declaration: { contains: ['eggs'], mayContain: [], isComplete: true } },
    ],
    ['Patatas bravas', 6, 'Patatas fritas con salsa picante', 'patatas; aceite de girasol; salsa de la casa'],
    [
      'Croquetas de jamón',
      8,
      'Caseras, 6 unidades',
      'leche; harina de trigo; mantequilla; jamón serrano; huevo; pan rallado; nuez moscada',
    ],
    ['Gambas al ajillo', 12, 'Con ajo y guindilla', 'gambas; ajo; guindilla; aceite de oliva; perejil'],
    ['Pimientos de Padrón', 6.5, 'Fritos, con sal marina', 'pimientos verdes; aceite de girasol; sal marina'],
    [
      'Calamares a la romana',
      11,
      'Con alioli y limón',
      'calamares; harina de trigo; huevo; aceite de girasol; alioli; limón',
    ],
    ['Champiñones empanados', 7, '', 'champiñones; huevo; pan rallado; aceite de girasol'],
    ['Pulpo a la gallega', 17, 'Con patatas y pimentón', 'pulpo; patatas; pimentón; aceite de oliva; sal'],
    ['Chorizo a la sidra', 7.5, '', 'chorizo; sidra; laurel'],
    ['Albóndigas en salsa', 9, 'De ternera y cerdo (1, 3, 8)', ''],
    ['Berenjenas fritas con miel', 7, '', 'berenjenas; harina de garbanzo; miel; aceite de girasol'],
    ['Mejillones al vapor', 9.5, 'Con limón y laurel', 'mejillones; limón; laurel', { isSoldOut: true }],
    ['Espinacas con garbanzos', 7, '', 'espinacas; garbanzos; ajo; comino; pimentón; aceite de oliva'],
    ['Tapa del día', 4, '', ''],
  ],
  Arroces: [
    [
      'Paella de marisco',
      19,
      'Con gambas, mejillones y calamares',
      'arroz; gambas; mejillones; calamares; caldo de pescado; tomate; azafrán',
    ],
    [
      'Paella valenciana',
      17,
      'Con pollo y conejo',
      'arroz; pollo; conejo; judías verdes; tomate; azafrán; agua; aceite de oliva',
    ],
    [
      'Arroz negro',
      18,
      'Con sepia y alioli',
      'arroz; sepia; tinta de calamar; caldo de pescado; cebolla; alioli',
    ],
    ['Arroz con verduras', 14, '', 'arroz; alcachofas; pimiento rojo; judías verdes; caldo de verduras'],
  ],
  'Platos principales': [
    ['Bacalao al pil pil', 20, '', 'bacalao; ajo; guindilla; aceite de oliva'],
    [
      'Merluza en salsa verde',
      19,
      'Con almejas',
      'merluza; almejas; vino blanco; harina de trigo; perejil; ajo',
    ],
    [
      'Chuletas de cordero a la brasa',
      21,
      'Con patatas asadas',
      'cordero; patatas; romero; aceite de oliva; sal',
    ],
    [
      'Rabo de toro',
      19.5,
      'Estofado en vino tinto',
      'rabo de toro; vino tinto; cebolla; zanahoria; apio; harina de trigo',
    ],
    [
      'Verduras a la plancha con romesco',
      12,
      '',
      'calabacín; espárragos; berenjena; salsa romesco (tomate, almendras, avellanas, pan, ajo, aceite de oliva)',
    ],
    ['Pescado del día', null, 'A la plancha', ''],
  ],
  Postres: [
    ['Crema catalana', 5.5, '', 'leche; yema de huevo; azúcar; almidón de maíz; canela; limón'],
    [
      'Churros con chocolate',
      5.5,
      'Puede contener frutos secos',
      'harina de trigo; agua; aceite de girasol; azúcar; chocolate; leche',
    ],
    ['Tarta de Santiago', 6, 'Tarta de almendras', 'almendras; huevos; azúcar; limón'],
    ['Arroz con leche', 5, 'Con canela', 'arroz; leche; azúcar; canela'],
    ['Naranja con miel y canela', 4.5, '', 'naranja; miel; canela'],
  ],
  Bebidas: [
    ['Sangría', 5, 'Con fruta fresca', 'vino tinto; naranja; manzana; azúcar; canela'],
    ['Cerveza', 3, 'De barril', ''],
    ['Zumo de naranja', 3.5, 'Natural', 'naranjas'],
  ],
});

export const TAPAS: DemoRestaurant = {
  name: 'Taberna La Giralda',
  menuCode: 'TAPAS',
  menuLanguage: 'es',
  currency: 'EUR',
  stampsForReward: 8,
  rewardText: 'Una tapa gratis',
  content: {
    dishes,
    components: [{ name: 'alioli', ingredients: ['ajo', 'huevo', 'aceite de oliva', 'sal'] }],
    kitchenRisks: [{ kind: 'shared_fryer', allergenCodes: ['gluten', 'eggs', 'milk', 'molluscs'] }],
  },
};
