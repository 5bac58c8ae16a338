export type TransferServices = object;

export function createTransferServices(): TransferServices {
  return {};
}
