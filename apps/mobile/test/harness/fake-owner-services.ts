export function createFakeOwnerServices() {
  return {};
}
