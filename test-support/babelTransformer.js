const babelTransformer = require('babel-jest').createTransformer();

// The default cache key includes the project's Jest configuration, which makes
// the unit and acceptance projects each compile React Native with the same result.
module.exports = {
  canInstrument: true,
  process: babelTransformer.process,
  getCacheKey: (sourceText, sourcePath, options) =>
    babelTransformer.getCacheKey(sourceText, sourcePath, {
      ...options,
      configString: '',
    }),
};
