import { z } from 'zod';
import { Refusal } from '../errors';

export const BACKUP_FORMAT = 'travel-day-tracker-backup';
export const BACKUP_VERSION = 1;
/** OWASP's figure for PBKDF2-HMAC-SHA256. */
export const BACKUP_ITERATIONS = 600_000;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

// A damaged count must not keep the phone busy for hours.
const MAX_ITERATIONS = 10_000_000;

const base64 = z
  .string()
  .refine(
    text => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(text),
  );

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  iterations: z.number().int().min(1).max(MAX_ITERATIONS),
  salt: base64,
  /** A fixed text, sealed: it tells a wrong passphrase from damaged data. */
  check: base64,
  data: base64,
});

/** The part of a backup file that can be read without the passphrase. */
export type Envelope = z.infer<typeof envelopeSchema>;

export function damagedBackup(detail?: string): Refusal {
  return new Refusal(
    `This backup is damaged${
      detail ? ` (${detail})` : ''
    }. Nothing was changed. Try another copy of the file.`,
  );
}

export function parseBackupJson(
  text: string,
  reviver?: (key: string, value: unknown) => unknown,
): unknown {
  try {
    return JSON.parse(text.trim(), reviver);
  } catch {
    throw damagedBackup();
  }
}

export function readEnvelope(text: string): Envelope {
  if (!text.includes(BACKUP_FORMAT)) {
    throw new Refusal(
      'This is not a Travel Day Tracker backup. Choose a file whose name starts with "travel-days-backup". For a spreadsheet, use Import stays.',
    );
  }
  const json = parseBackupJson(text);
  if (
    z.object({ version: z.number().gt(BACKUP_VERSION) }).safeParse(json).success
  ) {
    throw new Refusal(
      'This backup was made by a newer version of the app. Update the app, then restore it. Nothing was changed.',
    );
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    throw damagedBackup();
  }
  return envelope.data;
}
