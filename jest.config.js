const node = require('./jest.node.js');

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...node, displayName: 'domain', rootDir: 'domain' },
    { ...node, displayName: 'backend', rootDir: 'backend' },
    { ...node, displayName: 'faults', rootDir: 'e2e/faults' },
    { ...node, displayName: 'operations', rootDir: 'e2e/operations' },
    { ...node, displayName: 'released', rootDir: 'e2e/released' },
    'frontend/jest.config.js',
  ],
};
