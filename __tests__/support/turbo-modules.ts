// Stand-ins for the app's own Kotlin and Swift, under the real adapters.

export const mockScreenPrivacy = {
  hidden: false,
  setHidden(hidden: boolean) {
    mockScreenPrivacy.hidden = hidden;
  },
};

jest.mock('../../src/services/native/NativeScreenPrivacy', () => ({
  __esModule: true,
  default: mockScreenPrivacy,
}));
