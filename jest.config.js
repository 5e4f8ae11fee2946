const node = require('./jest.node.js');

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'domain', rootDir: 'domain' },
    { ...node, displayName: 'backend', rootDir: 'backend' },
  ],
};
