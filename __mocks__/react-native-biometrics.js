// Answers: 'pass', 'cancel' (which resolves), 'fail' (which rejects), and
// 'no-lock' for a phone with no passcode. 'passcode' has nothing enrolled.
const state = (global.__fakeBiometrics ??= { answer: 'pass', prompts: 0 });

module.exports = class ReactNativeBiometrics {
  constructor({ allowDeviceCredentials } = {}) {
    this.allowDeviceCredentials = allowDeviceCredentials;
  }

  async isSensorAvailable() {
    const available =
      state.answer !== 'no-lock' &&
      (state.answer !== 'passcode' || this.allowDeviceCredentials === true);
    return { available };
  }

  async simplePrompt() {
    state.prompts += 1;
    if (state.answer === 'fail') {
      throw new Error('Too many attempts. Try again later.');
    }
    return state.answer === 'cancel'
      ? { success: false, error: 'User cancellation' }
      : { success: true };
  }

  static __answer(answer) {
    state.answer = answer;
  }

  static __prompts() {
    return state.prompts;
  }

  static __reset() {
    Object.assign(state, { answer: 'pass', prompts: 0 });
  }
};
