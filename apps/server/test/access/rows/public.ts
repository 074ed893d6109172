import { allowEveryone, type AccessRow } from '../access-row';

const statuses = allowEveryone(200);

export const rows: AccessRow[] = [
  { route: 'GET /health', statuses },
  { route: 'GET /health/live', statuses },
  { route: 'GET /openapi.json', statuses },
  { route: 'GET /.well-known/apple-app-site-association', statuses },
  { route: 'GET /.well-known/assetlinks.json', statuses },
  {
    route: 'GET /m/:qrCode',
    statuses,
    buildRequest: ({ restaurant }) => ({ path: `/m/${restaurant.menuCode}` }),
  },
  {
    route: 'GET /menus/by-code/:qrCode',
    statuses,
    buildRequest: ({ restaurant }) => ({ path: `/menus/by-code/${restaurant.menuCode}` }),
  },
  {
    route: 'POST /analyse',
    statuses,
    buildRequest: () => ({ body: { dish: { name: 'Rice' }, language: 'en', items: [] } }),
  },
  {
    route: 'POST /detect-language',
    statuses,
    buildRequest: () => ({ body: { text: 'Rice', fallbackLanguage: 'en' } }),
  },
  {
    route: 'POST /translate',
    statuses,
    buildRequest: () => ({ body: { name: 'Rice', from: 'en', to: 'it' } }),
  },
  // A request without a photo passes access control and is rejected by the handler.
  { route: 'POST /ocr', statuses: allowEveryone(400), buildRequest: () => ({ path: '/ocr?language=it' }) },
];
