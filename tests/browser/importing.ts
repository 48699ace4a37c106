/** Hands the app a file through the picker that the button opens. */
export async function chooseList(page, content, { name = 'delivery.csv', button = 'Choose file' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
