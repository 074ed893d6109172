/**
 * A hash of the code that builds a menu response. It is part of the cache key, so that a release does not serve
 * the responses that older code stored. When it is out of date, a test fails and prints the new value.
 */
export const RESPONSE_FORMAT_VERSION = 'de7cc52931bb';
