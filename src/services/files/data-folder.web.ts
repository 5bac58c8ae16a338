import { DATA_FOLDER_NAME } from './data-folder-name';

export { DATA_FOLDER_NAME };

/** A path in the browser's private file system, made on first write. */
export async function prepareDataFolder(): Promise<string> {
  return `/${DATA_FOLDER_NAME}`;
}
