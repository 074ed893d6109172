import type { AccessFixture } from './access-fixture';

export const ACTORS = ['guest', 'diner', 'otherDiner', 'staff', 'otherStaff', 'owner', 'otherOwner'] as const;

export type Actor = (typeof ACTORS)[number];
export type StatusByActor = Record<Actor, number>;

interface RequestParts {
  /** Defaults to the route's own path. */
  path?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface AccessRow {
  /** The method and the registered pattern, such as `GET /me/cards/:cardId/events`. */
  route: string;
  statuses: StatusByActor;
  /** Arranges a valid request for a resource of `fixture.diner` or of `fixture.restaurant`. */
  buildRequest?: (fixture: AccessFixture, actor: Actor) => RequestParts | Promise<RequestParts>;
}

function allowActors(actors: readonly Actor[], status: number): StatusByActor {
  const entries = ACTORS.map((actor) => {
    const refusalStatus = actor === 'guest' ? 401 : 403;
    return [actor, actors.includes(actor) ? status : refusalStatus];
  });
  return Object.fromEntries(entries);
}

export const allowEveryone = (status: number) => allowActors(ACTORS, status);
export const allowSignedIn = (status: number) => ({ ...allowEveryone(status), guest: 401 });
export const allowDiners = (status: number) => allowActors(['diner', 'otherDiner'], status);
export const allowStaff = (status: number) =>
  allowActors(['staff', 'otherStaff', 'owner', 'otherOwner'], status);
export const allowOwners = (status: number) => allowActors(['owner', 'otherOwner'], status);
