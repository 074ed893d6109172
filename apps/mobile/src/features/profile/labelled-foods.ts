/** The foods beyond the 14 allergens that each country's labelling rules require or recommend. */
// prettier-ignore
export const LABELLED_FOOD_IDS_BY_COUNTRY = {
  US: ['wheat'],
  CA: ['wheat', 'triticale'],
  AU: [
    'wheat', 'barley', 'oat', 'rye', 'almond', 'brazil_nut', 'cashew', 'hazelnut', 'macadamia', 'pecan',
    'pine_nut', 'pistachio', 'walnut',
  ],
  JP: [
    'buckwheat', 'wheat', 'shrimp', 'crab', 'walnut', 'cashew', 'almond', 'macadamia', 'pistachio', 'abalone',
    'squid', 'salmon', 'salmon_roe', 'mackerel', 'beef', 'chicken', 'pork', 'gelatine', 'apple', 'banana',
    'kiwi', 'orange', 'peach', 'yam',
  ],
  KR: [
    'buckwheat', 'wheat', 'walnut', 'pine_nut', 'mackerel', 'crab', 'shrimp', 'squid', 'oyster', 'abalone',
    'mussel', 'beef', 'chicken', 'pork', 'peach', 'tomato',
  ],
} as const;

export const LABELLING_COUNTRY_CODES = ['JP', 'KR', 'US', 'CA', 'AU'] as const;
