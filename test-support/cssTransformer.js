// A CSS import has no effect in Jest: setup.js registers the compiled styles.
module.exports = { process: () => ({ code: '' }) };
