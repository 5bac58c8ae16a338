// Survives jest.resetModules(), as the keychain survives a restart.
const state = (global.__fakeKeychain ??= { items: new Map() });

module.exports = {
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },

  async getGenericPassword({ service }) {
    if (state.readsFail) {
      throw new Error('User interaction is not allowed.');
    }
    return state.items.get(service) ?? false;
  },
  async setGenericPassword(username, password, options) {
    state.items.set(options.service, { username, password, ...options });
    return { service: options.service, storage: options.storage };
  },
  async resetGenericPassword({ service }) {
    const failure = state.deleteFailure;
    state.deleteFailure = null;
    if (failure) {
      throw failure;
    }
    state.items.delete(service);
    return true;
  },

  __items: () => [...state.items.values()],
  __failReads(readsFail = true) {
    state.readsFail = readsFail;
  },
  __failNextDelete(error) {
    state.deleteFailure = error;
  },
  __reset() {
    state.deleteFailure = null;
    state.items.clear();
    state.readsFail = false;
  },
};
