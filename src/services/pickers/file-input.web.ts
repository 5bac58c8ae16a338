import { newId } from '../crypto/id-service.web';
import { files, holdInCache } from '../files/file-service.web';
import { checkPickedSize, type ReadPicked } from './picked-file';
import { leavingNoCopies } from './picker-copies';

interface InputOptions {
  readonly accept: string;
  readonly maxBytes: number;
  readonly camera?: boolean;
}

function choose({ accept, camera }: InputOptions): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  if (camera) {
    input.setAttribute('capture', 'environment');
  }
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function withFileInput<Result>(
  options: InputOptions,
  read: ReadPicked<Result>,
): Promise<Result | null> {
  return leavingNoCopies(async () => {
    const file = await choose(options);
    if (!file) {
      return null;
    }
    checkPickedSize(file.size, options.maxBytes);
    const path = `${files.cacheFolder}/${newId()}`;
    holdInCache(path, file);
    return read({ name: file.name, size: file.size, path });
  });
}
