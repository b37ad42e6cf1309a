module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // asn1js uses class static blocks.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
  // Metro implements import() itself; Jest needs it rewritten to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
