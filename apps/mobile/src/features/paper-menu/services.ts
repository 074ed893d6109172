/** The device capabilities that only this feature uses. */
export type PaperMenuServices = Record<never, never>;
