import { buildProfile } from '../../profile/profile-requests';
import { PROFILE_MARKER } from '../access-fixture';
import { allowDiners, allowSignedIn, type AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  { route: 'GET /me/profile', statuses: allowDiners(200) },
  {
    route: 'PUT /me/profile',
    statuses: { ...allowDiners(200), otherDiner: 409 },
    buildRequest: ({ profileRevision }) => ({
      body: { baseRevision: profileRevision, profile: buildProfile([PROFILE_MARKER, 'kiwi']) },
    }),
  },
  { route: 'DELETE /me/profile', statuses: allowSignedIn(204) },
];
