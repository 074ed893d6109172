/** The device capabilities that only this feature uses. */
export type OwnerServices = Record<never, never>;
