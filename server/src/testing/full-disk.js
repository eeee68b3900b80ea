// Loaded into a server process, this plays a disk that fills up, by what the file at FULL_DISK says:
// `full` reports no free space and fails every write, and `sudden` fails writes with no warning.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { readFileSync, statfsSync, writeSync } = fs;
const state = () => readFileSync(process.env.FULL_DISK, 'utf8');

fs.statfsSync = (path) => ({ ...statfsSync(path), ...(state() === 'full' && { bavail: 0 }) });
fs.writeSync = (fd, ...rest) => {
  if (state() && fs.fstatSync(fd).isFile()) throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
  return writeSync(fd, ...rest);
};
syncBuiltinESMExports();
