import { cipher } from '../crypto/cipher-service.web';
import { fromBase64, toBase64 } from '../crypto/encoding-service.web';
import type { OwnerCheck } from './owner-check';
import { askInPreviewPrompt } from './preview-prompt.web';

export const CREDENTIAL_ITEM = 'vault-credential';

const ES256 = -7;
const RS256 = -257;

function random(): BufferSource {
  return new Uint8Array(cipher.randomBytes(32));
}

async function hasAuthenticator(): Promise<boolean> {
  // WebAuthn needs a host name; it refuses an IP address.
  const isAddress = /^[\d.]+$|:/.test(window.location.hostname);
  return (
    !isAddress &&
    'PublicKeyCredential' in window &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()
  );
}

async function enrol(): Promise<boolean> {
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: random(),
      rp: { name: 'Travel Day Tracker' },
      user: { id: random(), name: 'Vault', displayName: 'Vault' },
      pubKeyCredParams: [ES256, RS256].map(alg => ({
        type: 'public-key',
        alg,
      })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential | null;
  if (credential) {
    const id = toBase64(new Uint8Array(credential.rawId));
    localStorage.setItem(CREDENTIAL_ITEM, id);
  }
  return credential !== null;
}

async function verify(id: string): Promise<boolean> {
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: random(),
      allowCredentials: [
        { type: 'public-key', id: new Uint8Array(fromBase64(id)) },
      ],
      userVerification: 'required',
    },
  });
  return credential !== null;
}

async function ask(): Promise<boolean> {
  if (!(await hasAuthenticator())) {
    return askInPreviewPrompt();
  }
  const id = localStorage.getItem(CREDENTIAL_ITEM);
  return id === null ? enrol() : verify(id);
}

export async function checkOwner(): Promise<OwnerCheck> {
  return (await ask().catch(() => false)) ? 'passed' : 'failed';
}
