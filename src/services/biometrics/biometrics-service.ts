import ReactNativeBiometrics from 'react-native-biometrics';
import type { OwnerCheck } from './owner-check';

// With this option the system offers the passcode after a failed face or
// fingerprint, and the passcode alone when neither is enrolled.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export async function checkOwner(): Promise<OwnerCheck> {
  try {
    if (!(await biometrics.isSensorAvailable()).available) {
      return 'no_screen_lock';
    }
    // Cancelling resolves, with success false.
    const { success } = await biometrics.simplePrompt({
      promptMessage: 'Unlock your document vault',
    });
    return success === true ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}
