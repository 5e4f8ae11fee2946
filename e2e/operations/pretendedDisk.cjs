// Loaded into the server in place of a small disk, which not every machine may mount. The free space
// is the number in FREE_BYTES_FILE, and a limit on file size makes writes fail while it is "full".
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const fs = require('node:fs/promises');

const { DISK_BYTES, FREE_BYTES_FILE } = process.env;
const { rm } = fs;

fs.statfs = async () => ({
  bsize: 1,
  blocks: Number(DISK_BYTES),
  bavail: Number(readFileSync(FREE_BYTES_FILE, 'utf8')),
});

fs.rm = async (file, options) => {
  await rm(file, options);
  if (file.endsWith('/ballast')) {
    execFileSync('prlimit', [`--pid=${process.pid}`, '--fsize=unlimited:']);
  }
};
