export function createFakePaperMenuServices() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => []),
    choosePhotos: jest.fn(async () => []),
  };
}
