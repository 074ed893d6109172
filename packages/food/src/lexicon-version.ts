import version from '../data/version.json';

/** A hash of this package's data and source. `npm run train` writes it, and a test fails when it is stale. */
export const LEXICON_VERSION: string = version.hash;
