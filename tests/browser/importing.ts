/** Hands the app a file through the picker that the button opens. */
export async function chooseList(page, content, { name = 'delivery.csv', button = 'Choose file' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Hands the app a list with headings that it has not seen, and confirms the columns step. */
export async function chooseNewList(app, page, content, { kind = undefined, ...file } = {}) {
  await chooseList(page, content, file);
  if (kind) await app.choose(kind);
  await app.tap('Continue');
}
