import { files } from '../files/file-service';

/** The names under which the two pickers and iOS itself leave copies. */
const COPY_NAME =
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$|^rn_image_picker_lib_temp_|-Inbox$/i;

let picksUnderWay = 0;

/**
 * Deletes every picker copy. During a pick this is put off until it ends: the
 * vault can lock while the camera is open, and the photo must not be lost.
 */
export async function sweepPickerCopies(): Promise<void> {
  for (const folder of files.scratchFolders) {
    for (const name of await files.namesIn(folder)) {
      if (picksUnderWay === 0 && COPY_NAME.test(name)) {
        await files.remove(`${folder}/${name}`);
      }
    }
  }
}

/** Runs a pick and the reading of it, then deletes all that it left. */
export async function leavingNoCopies<Result>(
  pick: () => Promise<Result>,
): Promise<Result> {
  picksUnderWay += 1;
  try {
    return await pick();
  } finally {
    picksUnderWay -= 1;
    // A failed sweep must not hide the result; the next lock or launch retries.
    await sweepPickerCopies().catch(() => undefined);
  }
}
