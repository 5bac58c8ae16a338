import { toUtf8 } from '../crypto/encoding-service';
import { sharePdf } from '../pdf/pdf-service';
import { removeExports } from '../share/outbox';
import { shareFile } from '../share/share-service';
import { openBackup, sealBackup } from './backup-file';
import { pickTextFile } from './text-file';

const transfer = {
  pickTextFile,
  shareText: (name: string, type: string, text: string): Promise<boolean> =>
    shareFile({ name, type, bytes: toUtf8(text) }),
  sharePdf,
  removeExports,
  sealBackup,
  openBackup,
};

export interface TransferServices {
  readonly transfer: typeof transfer;
}

export function createTransferServices(): TransferServices {
  return { transfer };
}
