let visible = true;

module.exports = {
  hide: async () => {
    visible = false;
  },
  isVisible: () => visible,
};
