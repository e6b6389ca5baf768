export function createFakeImagePicker() {
  return { pickPhoto: async () => null };
}
