const LOCATION_HINT_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** A stored language or country suggests where the diner is. It expires, so that it ends with its trip. */
export function isLocationHintCurrent(storedAt: number, currentTime: number): boolean {
  return Math.abs(currentTime - storedAt) < LOCATION_HINT_LIFETIME_MS;
}
