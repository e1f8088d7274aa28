const phoneResolver = require('@react-native/jest-preset/jest/resolver');

// Screen tests run the backend in their own process, where its packages must resolve as they do in Node.
const NODE_PACKAGES = /^(file-type|strtok3|token-types|uint8array-extras|@tokenizer\/|@borewit\/|uuid|axios)/;

module.exports = (request, options) => {
  if (!NODE_PACKAGES.test(request)) return phoneResolver(request, options);
  try {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  } catch {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'import', 'default'] });
  }
};
