/** Reads a parsed JSON record without reaching prototype properties such as `constructor`. */
export function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.prototype.hasOwnProperty.call(record, key) ? record[key] : undefined;
}
