// `npx react-native-asset` links these into both phone projects.
module.exports = {assets: ['./src/assets/fonts']};
