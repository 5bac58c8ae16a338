const fs = require('fs');
const path = require('path');
const RNFS = require('react-native-fs');

const sheet = (global.__fakeShareSheet ??= { shared: [], cancels: false });

module.exports = {
  async open({ url, type, failOnCancel = true }) {
    const file = decodeURI(url.replace(/^file:\/\//, ''));
    if (!file.startsWith(RNFS.CachesDirectoryPath)) {
      throw new Error('Failed to find configured root that contains the file');
    }
    if (sheet.cancels) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true, message: '' };
    }
    const bytes = fs.readFileSync(file);
    sheet.shared.push({ name: path.basename(file), type, bytes });
    return { success: true, message: 'OK' };
  },

  __reset: () => Object.assign(sheet, { shared: [], cancels: false }),
  /** What the receiving app got, oldest first. */
  __shared: () => sheet.shared,
  __willCancel: () => Object.assign(sheet, { cancels: true }),
};
