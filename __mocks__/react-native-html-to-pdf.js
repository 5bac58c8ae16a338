const RNFS = require('react-native-fs');

module.exports = {
  // The "PDF" holds the HTML. As on iOS, a failed write still resolves.
  async generatePDF({ html, fileName }) {
    const filePath = `${RNFS.TemporaryDirectoryPath}${fileName}.pdf`;
    await RNFS.writeFile(filePath, html, 'utf8').catch(() =>
      RNFS.unlink(filePath),
    );
    return { filePath, numberOfPages: '1', base64: '' };
  },
};
