import Share from 'react-native-share';
import { putInOutbox, type OutgoingFile } from './outbox';

/** Opens the share sheet. False when the traveller closes it unused. */
export async function shareFile(file: OutgoingFile): Promise<boolean> {
  const { success } = await Share.open({
    url: await putInOutbox(file),
    type: file.type,
    failOnCancel: false,
  });
  return success;
}
