// Node's own crypto, as lax as the library: it accepts tags of any length.
const crypto = require('crypto');

module.exports = {
  Buffer,
  createCipheriv: crypto.createCipheriv,
  createDecipheriv: (algorithm, key, nonce) =>
    crypto.createDecipheriv(algorithm, key, nonce),
  pbkdf2: crypto.pbkdf2,
  randomBytes: crypto.randomBytes,
  randomUUID: crypto.randomUUID,
};
