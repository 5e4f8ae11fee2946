const node = require('../../../jest.node.js');

// Recording runs under Jest because `Phone` needs its module mocks.
module.exports = { ...node, testMatch: ['<rootDir>/record.ts'], testTimeout: 300_000 };
