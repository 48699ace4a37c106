/** The app's photo folder, as name → base64. */
export function readStoredPhotos(page) {
  return page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
    const photos = {};
    for await (const [name, handle] of folder) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      photos[name] = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
    return photos;
  });
}

export function storePhotos(page, photos) {
  return page.evaluate(async (entries) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
    for (const [name, base64] of entries) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
      await stream.close();
    }
  }, Object.entries(photos));
}
