import fc from 'fast-check';
import fs from 'fs';
import RNFS from 'react-native-fs';
import { BrokenSealError } from '../../../src/services/crypto/cipher';
import { sealFile, unsealFile } from '../../../src/services/vault/sealed-file';

const HEADER = 9;
const CHUNK = 16;
const SEALED_CHUNK = CHUNK + 28;
const [plain, sealed, opened] = ['plain', 'sealed', 'opened'].map(
  name => `${RNFS.CachesDirectoryPath}/${name}`,
);
const job = { id: 'file-1', key: Buffer.alloc(32, 7) };

async function seal(bytes, chunkBytes?) {
  fs.writeFileSync(plain, bytes);
  await sealFile({ ...job, from: plain, to: sealed }, chunkBytes);
  fs.rmSync(plain);
  return fs.readFileSync(sealed);
}

async function unseal(bytes, change = {}) {
  fs.writeFileSync(sealed, bytes);
  await unsealFile({ ...job, ...change, from: sealed, to: opened });
  return fs.readFileSync(opened);
}

async function expectRejected(bytes, change?, error = BrokenSealError) {
  await expect(unseal(bytes, change)).rejects.toThrow(error);
  expect(RNFS.__allFiles()).toEqual([sealed]);
}

beforeEach(() => RNFS.__reset());

it('gives back any bytes, whatever the chunk size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 70, size: 'max' }),
      fc.integer({ min: 1, max: 35 }),
      async (bytes, chunkBytes) =>
        (await unseal(await seal(bytes, chunkBytes))).equals(bytes),
    ),
    { seed: 5 },
  ));

it.each([-1, 0, 1])('gives back 2 MB and %i bytes', async extra => {
  const bytes = Buffer.alloc(2 * 1024 * 1024 + extra, 'passport scan');
  const stored = await seal(bytes);
  expect(stored.includes('passport')).toBe(false);
  expect((await unseal(stored)).equals(bytes)).toBe(true);
});

describe('a damaged file is rejected and leaves no plaintext', () => {
  let whole;
  const chunk = index =>
    whole.subarray(HEADER + index * SEALED_CHUNK).subarray(0, SEALED_CHUNK);

  beforeEach(async () => {
    whole = await seal(Buffer.alloc(3 * CHUNK, 'scan'), CHUNK);
  });

  it('with any one byte flipped', async () => {
    for (let at = 0; at < whole.length; at++) {
      const flipped = Buffer.from(whole);
      flipped[at] = whole[at] === 1 ? 0 : 1;
      await expectRejected(flipped);
    }
  });

  it('cut at any length', async () => {
    for (let length = 0; length < whole.length; length++) {
      await expectRejected(whole.subarray(0, length));
    }
  });

  it.each([[[1, 0, 2]], [[0, 2]], [[0, 0, 2]], [[0, 1, 2, 2]]])(
    'with its chunks in the order %j',
    order =>
      expectRejected(
        Buffer.concat([whole.subarray(0, HEADER), ...order.map(chunk)]),
      ),
  );

  it("under another file's id or key", async () => {
    await expectRejected(whole, { id: 'file-2' });
    await expectRejected(whole, { key: Buffer.alloc(32, 8) });
  });

  it('and one from a later version says so', async () => {
    whole[4] = 2;
    await expectRejected(whole, {}, 'needs a newer version');
  });
});
