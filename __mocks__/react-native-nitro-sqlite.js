// The library's own JavaScript, with a way to end the app's connection.
const library = jest.requireActual('react-native-nitro-sqlite');

let connection = null;

module.exports = {
  open(options) {
    const opened = library.open(options);
    connection = {
      ...opened,
      close() {
        opened.close();
        connection = null;
      },
    };
    return connection;
  },
  __close: () => connection?.close(),
};
