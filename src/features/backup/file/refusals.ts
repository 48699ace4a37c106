/** The file cannot be restored. The message says why, and what to try. */
export class BadBackup extends Error {
  override name = 'BadBackup';
}

export const notABackup = () =>
  new BadBackup('This file is not a backup made by this app. Choose a file whose name ends in .zaego.');

export const cutOff = () =>
  new BadBackup('This backup is cut off: its end is missing. Download or copy it again, or choose another.');

export const damaged = (fault: string) =>
  new BadBackup(`This backup is damaged: ${fault}. Download or copy it again, or choose another.`);

export const tooNew = () => new BadBackup('This backup was made by a newer version of the app. Update the app, then restore it.');
