export function createFakeOwnerServices() {
  return { pickDocument: jest.fn().mockResolvedValue(undefined) };
}
