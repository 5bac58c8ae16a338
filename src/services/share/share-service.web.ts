import { putInOutbox, type OutgoingFile } from './outbox';

/** A browser downloads the file. */
export async function shareFile(file: OutgoingFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = await putInOutbox(file);
  link.download = file.name;
  link.click();
  return true;
}
