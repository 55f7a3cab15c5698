const { join, sep } = require('node:path');

// The code that renders on each keystroke, fix or scroll. React Compiler skips the rest, where it
// would triple its share of the build time and enlarge the bundle for no visible gain.
const COMPILED_DIRECTORIES = [
  'agent/board',
  'agent/parts',
  'places',
  'rider/booking',
  'rider/trip',
  'safety',
  'share',
  'trip',
  'ui',
].map((directory) => join(__dirname, 'src', directory, sep));

function isCompiled(filename) {
  return COMPILED_DIRECTORIES.some((directory) => filename.startsWith(directory));
}

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { sources: isCompiled } }]],
};
