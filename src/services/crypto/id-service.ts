import QuickCrypto from 'react-native-quick-crypto';

export function newId(): string {
  return QuickCrypto.randomUUID();
}
