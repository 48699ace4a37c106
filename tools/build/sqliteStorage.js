// metro.config.js gives this to expo-sqlite's web worker in place of its storage class. That class lets the browser's
// quota error fly straight through SQLite, which then neither rolls back nor commits, and goes on showing rows that
// were never stored. Told that the disk is full, SQLite rolls back as it does on a phone.
import { AccessHandlePoolVFS } from '../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

for (const name of ['jWrite', 'jTruncate', 'jSync']) {
  const method = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    try {
      return method.apply(this, args);
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

// The class makes its pool of files only where it finds none, so a first start that is cut short would leave too few for good.
const POOL_FILES = 6;
const { isReady } = AccessHandlePoolVFS.prototype;
AccessHandlePoolVFS.prototype.isReady = async function () {
  await isReady.call(this);
  await this.addCapacity(POOL_FILES - this.getCapacity());
  return true;
};

export { AccessHandlePoolVFS };
