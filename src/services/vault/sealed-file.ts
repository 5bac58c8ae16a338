import { Refusal } from '../../core/errors';
import { BrokenSealError, SEAL_OVERHEAD, joinBytes } from '../crypto/cipher';
import { cipher } from '../crypto/cipher-service';
import { toUtf8 } from '../crypto/encoding-service';
import { files } from '../files/file-service';

// The format is set out in docs/privacy.md.
const MAGIC = [0x54, 0x44, 0x54, 0x56]; // "TDTV"
const VERSION = 1;
const VERSION_AT = 4;
const CHUNK_SIZE_AT = 5;
const HEADER_BYTES = 9;
const CHUNK_BYTES = 1024 * 1024;

export interface FileJob {
  /** Bound into every chunk, so one file cannot stand in for another. */
  readonly id: string;
  readonly key: Uint8Array;
  readonly from: string;
  readonly to: string;
  /** Called after each chunk with 0 to 1. Throwing abandons the job. */
  readonly onProgress?: (done: number) => void;
}

function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

interface Pass {
  readonly header: Uint8Array;
  /** Where the first piece starts in the source, and where the last ends. */
  readonly start: number;
  readonly end: number;
  readonly pieceBytes: number;
  readonly convert: typeof cipher.seal;
}

function pieceCount({ start, end, pieceBytes }: Pass): number {
  // Even an empty file has a last chunk, so a file cut to its header fails.
  return Math.max(1, Math.ceil((end - start) / pieceBytes));
}

async function convertPieces(
  job: FileJob,
  pass: Pass,
  append: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const count = pieceCount(pass);
  for (let index = 0; index < count; index++) {
    const at = pass.start + index * pass.pieceBytes;
    const length = Math.min(pass.pieceBytes, pass.end - at);
    const piece = await files.readRange(job.from, at, length);
    if (piece.length !== length) {
      throw new Error('The file could not be read in full.');
    }
    const isLast = Uint8Array.of(index === count - 1 ? 1 : 0);
    const context = [pass.header, toUtf8(job.id), uint32(index), isLast];
    await append(await pass.convert(job.key, piece, joinBytes(context)));
    job.onProgress?.((index + 1) / count);
  }
}

export async function sealFile(
  job: FileJob,
  chunkBytes: number = CHUNK_BYTES,
): Promise<void> {
  const pass: Pass = {
    header: Uint8Array.of(...MAGIC, VERSION, ...uint32(chunkBytes)),
    start: 0,
    end: await files.sizeOf(job.from),
    pieceBytes: chunkBytes,
    convert: cipher.seal,
  };
  const size = HEADER_BYTES + pass.end + pieceCount(pass) * SEAL_OVERHEAD;
  await files.writeInParts(job.to, size, async append => {
    await append(pass.header);
    await convertPieces(job, pass, append);
  });
}

/** Rejects with BrokenSealError, leaving no output, unless the file is whole. */
export async function unsealFile(job: FileJob): Promise<void> {
  const end = await files.sizeOf(job.from);
  if (end < HEADER_BYTES) {
    throw new BrokenSealError();
  }
  const header = new Uint8Array(
    await files.readRange(job.from, 0, HEADER_BYTES),
  );
  const chunkBytes = new DataView(header.buffer).getUint32(CHUNK_SIZE_AT);
  if (MAGIC.some((byte, at) => header[at] !== byte)) {
    throw new BrokenSealError();
  }
  if (header[VERSION_AT] > VERSION) {
    throw new Refusal('This file needs a newer version of the app.');
  }
  if (chunkBytes > CHUNK_BYTES) {
    throw new BrokenSealError();
  }
  const pass: Pass = {
    header,
    start: HEADER_BYTES,
    end,
    pieceBytes: chunkBytes + SEAL_OVERHEAD,
    convert: cipher.open,
  };
  await files.writeInParts(job.to, end, append =>
    convertPieces(job, pass, append),
  );
}
