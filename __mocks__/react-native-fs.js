// Real files in a fresh temporary directory, with the library's rough edges.
const fs = require('fs');
const os = require('os');
const path = require('path');

// Survives jest.resetModules(), as a disk survives a restart.
const disk = (global.__fakeDisk ??= {
  root: fs.mkdtempSync(path.join(os.tmpdir(), 'travel-days-')),
});
const folders = {
  DocumentDirectoryPath: path.join(disk.root, 'Documents'),
  CachesDirectoryPath: path.join(disk.root, 'Caches'),
  TemporaryDirectoryPath: path.join(disk.root, 'tmp/'),
};

const local = file => file.replace(/^file:\/\//, '');

function __reset() {
  Object.assign(disk, { free: 2 ** 36, untilFull: Infinity, excluded: [] });
  fs.rmSync(disk.root, { recursive: true, force: true });
  Object.values(folders).forEach(dir => fs.mkdirSync(dir, { recursive: true }));
}

function write(file, contents, encoding, flag) {
  const bytes = Buffer.from(contents, encoding);
  const room = Math.min(disk.free, disk.untilFull);
  fs.writeFileSync(local(file), bytes.subarray(0, room), { flag });
  if (bytes.length > room) {
    disk.free = 0;
    // This is how iOS reports a full disk.
    throw new Error(`ENOENT: no such file or directory, open '${file}'`);
  }
  disk.free -= bytes.length;
  disk.untilFull -= bytes.length;
}

function filesUnder(folder) {
  return fs.readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const full = path.join(folder, entry.name);
    return entry.isDirectory() ? filesUnder(full) : [full];
  });
}

if (!disk.excluded) {
  __reset();
}

module.exports = {
  ...folders,
  async mkdir(folder, options = {}) {
    fs.mkdirSync(local(folder), { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.excluded.push(folder);
    }
  },
  exists: async file => fs.existsSync(local(file)),
  stat: async file => ({ path: file, size: fs.statSync(local(file)).size }),
  readdir: async folder => fs.readdirSync(local(folder)),
  readFile: async (file, encoding = 'utf8') =>
    fs.readFileSync(local(file)).toString(encoding),
  async read(file, length, position, encoding = 'utf8') {
    const bytes = Buffer.alloc(length);
    const handle = fs.openSync(local(file), 'r');
    const count = fs.readSync(handle, bytes, 0, length, position);
    fs.closeSync(handle);
    if (count === 0) {
      throw new Error('Android cannot read past the end of a file');
    }
    return bytes.toString(encoding, 0, count);
  },
  writeFile: async (file, text, encoding) => write(file, text, encoding, 'w'),
  appendFile: async (file, text, encoding) => write(file, text, encoding, 'a'),
  async moveFile(from, to) {
    if (fs.existsSync(local(to))) {
      throw new Error('An item with the same name already exists.');
    }
    fs.renameSync(local(from), local(to));
  },
  unlink: async file => fs.rmSync(local(file), { recursive: true }),
  getFSInfo: async () => ({ totalSpace: 2 ** 37, freeSpace: disk.free }),

  __reset,
  /** Removes the temporary directory itself. */
  __dispose: () => fs.rmSync(disk.root, { recursive: true, force: true }),
  /** What the disk reports and accepts; 0 is full. */
  __setFreeSpace(bytes) {
    Object.assign(disk, { free: bytes, untilFull: Infinity });
  },
  /** The disk looks roomy, then fills up after this many more bytes. */
  __fillUpAfter(bytes) {
    disk.untilFull = bytes;
  },
  __allFiles: () => filesUnder(disk.root),
  __excludedFromBackup: () => disk.excluded,
};
