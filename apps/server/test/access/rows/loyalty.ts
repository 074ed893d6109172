import { stampCard } from '../../loyalty/loyalty-requests';
import { allowDiners, allowStaff, type AccessRow } from '../access-row';

// `stampCard` binds the diner's token to the first restaurant.
const BOUND_TOKEN_STATUSES = { ...allowStaff(200), otherStaff: 409, otherOwner: 409 };

export const rows: AccessRow[] = [
  { route: 'POST /loyalty/token', statuses: allowDiners(200) },
  { route: 'GET /me/cards', statuses: allowDiners(200) },
  {
    route: 'GET /me/cards/:cardId/events',
    statuses: { ...allowDiners(200), otherDiner: 404 },
    buildRequest: async (fixture) => ({ path: `/me/cards/${(await stampCard(fixture, [1])).cardId}/events` }),
  },
  {
    route: 'POST /stamps/lookup',
    statuses: BOUND_TOKEN_STATUSES,
    buildRequest: async (fixture) => ({ body: { token: (await stampCard(fixture, [1])).token } }),
  },
  {
    route: 'POST /stamps',
    statuses: BOUND_TOKEN_STATUSES,
    buildRequest: async (fixture) => ({
      body: { token: (await stampCard(fixture, [1])).token, delta: 1, confirmDuplicate: true },
    }),
  },
  {
    route: 'POST /stamps/redeem',
    statuses: BOUND_TOKEN_STATUSES,
    buildRequest: async (fixture) => ({ body: { token: (await stampCard(fixture, [5, 5])).token } }),
  },
  {
    route: 'POST /stamps/undo',
    statuses: { ...allowStaff(200), otherStaff: 404, otherOwner: 404 },
    buildRequest: async (fixture) => ({ body: { eventId: (await stampCard(fixture, [1])).eventId } }),
  },
];
