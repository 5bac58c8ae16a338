module.exports = {
  fromByteArray: bytes =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
      'base64',
    ),
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
};
