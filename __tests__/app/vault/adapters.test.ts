import * as picker from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { NoSpaceError } from '../../../src/core/errors';
import { BrokenSealError } from '../../../src/services/crypto/cipher';
import { cipher } from '../../../src/services/crypto/cipher-service';
import {
  fromUtf8,
  toUtf8,
} from '../../../src/services/crypto/encoding-service';
import { prepareDataFolder } from '../../../src/services/files/data-folder';
import { files } from '../../../src/services/files/file-service';
import { withPickedFile } from '../../../src/services/pickers/document-picker-service';

beforeEach(() => RNFS.__reset());

describe('cipher', () => {
  const key = cipher.randomBytes(32);
  const context = toUtf8('context');

  it('opens only whole bytes, with the same key and context', async () => {
    const sealed = await cipher.seal(key, toUtf8('Zoë 旅券'), context);
    expect(fromUtf8(await cipher.open(key, sealed, context))).toBe('Zoë 旅券');
    const refused = (...args) =>
      expect(cipher.open(...args)).rejects.toBeInstanceOf(BrokenSealError);
    await refused(cipher.randomBytes(32), sealed, context);
    await refused(key, sealed, toUtf8('other'));
    for (let length = 0; length < sealed.length; length++) {
      await refused(key, sealed.subarray(0, length), context);
    }
  });

  it('never seals the same text the same way', async () => {
    const seal = () => cipher.seal(key, toUtf8('same'), context);
    expect(await seal()).not.toEqual(await seal());
  });

  it('derives the PBKDF2 test vector of RFC 7914', async () => {
    const derived = await cipher.deriveKey('passwd', toUtf8('salt'), 1);
    expect(Buffer.from(derived).toString('hex')).toBe(
      '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
    );
  });
});

describe('files', () => {
  const path = `${files.cacheFolder}/out/a.txt`;

  it('keeps the data folder out of backups', async () => {
    const folder = await prepareDataFolder();
    expect(RNFS.__excludedFromBackup()).toEqual([folder]);
  });

  it.each([
    ['is full', () => RNFS.__setFreeSpace(0)],
    ['fills up midway', () => RNFS.__fillUpAfter(2)],
  ])('keeps the old file when the disk %s', async (_, fill) => {
    await files.writeAll(path, toUtf8('older'));
    await files.writeAll(path, toUtf8('old'));
    fill();
    await expect(files.writeAll(path, toUtf8('newer'))).rejects.toBeInstanceOf(
      NoSpaceError,
    );
    expect(RNFS.__allFiles()).toEqual([path]);
    expect(fromUtf8(await files.readAll(path))).toBe('old');
  });
});

describe('document picker', () => {
  const request = { kind: 'csv', maxBytes: 1024 * 1024 };
  const readText = async file => fromUtf8(await files.readAll(file.path));

  it('answers null on cancel', async () => {
    expect(await withPickedFile(request, readText)).toBeNull();
  });

  it('reads a file and leaves no copy', async () => {
    picker.__willPick({ name: 'my 100% trips.csv', bytes: 'a,b' });
    expect(await withPickedFile(request, readText)).toBe('a,b');
    expect(RNFS.__allFiles()).toEqual([]);
  });

  it.each([undefined, null])(
    'refuses a large file unread when its size is given as %s',
    async size => {
      const read = jest.fn();
      const bytes = Buffer.alloc(request.maxBytes + 1);
      picker.__willPick({ name: null, bytes, size });
      await expect(withPickedFile(request, read)).rejects.toThrow(
        'This file is 1.1 MB. The limit is 1 MB.',
      );
      expect(read).not.toHaveBeenCalled();
      expect(RNFS.__allFiles()).toEqual([]);
    },
  );
});
