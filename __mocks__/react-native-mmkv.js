// The library's own stand-in forgets its values when the app restarts.
const values = new Map();

module.exports = {
  createMMKV: () => ({
    getString: name => values.get(name),
    set: (name, value) => values.set(name, value),
    clearAll: () => values.clear(),
  }),
  __values: values,
  __reset: () => values.clear(),
};
