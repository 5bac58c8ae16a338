import { withFileInput } from './file-input.web';
import type { PhotoRequest, ReadPicked } from './picked-file';

export function withPickedPhoto<Result>(
  { source, maxBytes }: PhotoRequest,
  read: ReadPicked<Result>,
): Promise<Result | null> {
  const accept = 'image/jpeg,image/png,image/webp';
  return withFileInput({ accept, maxBytes, camera: source === 'camera' }, read);
}
