/** Relative to the documents directory, where SQLite's `location` starts too. */
export const DATA_FOLDER_NAME = 'data';
