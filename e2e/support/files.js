import { button } from './controls.js';

/** Opens one of the lists under the folder tree, on a phone. */
export async function openList(page, name) {
  await button(page, 'Folders').click();
  await button(page.getByRole('dialog'), name).click();
}

export const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

/** Presses a button that opens the file picker, and picks `files`. */
export async function pickFiles(page, buttonName, files) {
  const opened = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await opened).setFiles(files);
}

/** The name and text of the file that `action` sends to the browser's downloads. */
export async function downloaded(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const chunks = await (await download.createReadStream()).toArray();
  return [download.suggestedFilename(), Buffer.concat(chunks).toString()];
}
