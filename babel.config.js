const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: filename => filename === ENTRY_FILE,
      plugins: [
        [
          'transform-inline-environment-variables',
          { include: ['KARWAN_SERVER_URL'] },
        ],
      ],
    },
  ],
};
