// Shows what it was given, so that tests can read the file behind the picture.
const React = require('react');
const { View } = require('react-native');

module.exports = {
  Image: props => React.createElement(View, { ...props, testID: 'photo' }),
};
