module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro bundles all that a module exports, so each function is taken from its own file.
    [
      'transform-imports',
      {
        '^es-toolkit/(\\w+)$': {
          transform: (name, [, group]) =>
            `es-toolkit/${group}/${name[0].toLowerCase()}${name.slice(1)}`,
          skipDefaultConversion: true,
        },
      },
    ],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
