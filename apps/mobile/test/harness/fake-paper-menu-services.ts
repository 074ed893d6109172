export function createFakePaperMenuServices() {
  return {};
}
