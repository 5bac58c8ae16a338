import { fromUtf8 } from '../crypto/encoding-service';
import { files } from '../files/file-service';
import { withPickedFile } from '../pickers/document-picker-service';
import type { PickRequest } from '../pickers/picked-file';

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

/** Null when the traveller cancels. */
export function pickTextFile(request: PickRequest): Promise<TextFile | null> {
  return withPickedFile(request, async ({ name, path }) => ({
    name,
    text: fromUtf8(await files.readAll(path)),
  }));
}
