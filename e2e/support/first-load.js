/** The bytes that a first visit downloads, fonts included, for a browser that accepts `encoding`. */
export async function firstLoadBytes(page, url, encoding) {
  const requested = new Set();
  page.on('request', (request) => requested.add(request.url()));
  await page.goto(url);
  await page.getByRole('heading').waitFor();
  await page.evaluate(() => document.fonts.ready);

  let bytes = 0;
  for (const address of [...requested].filter((file) => !file.includes('/api/'))) {
    if (!address.startsWith(url)) throw new Error(`The app loads ${address}, which is not on its own server.`);
    const reply = await page.request.get(address, { headers: { 'accept-encoding': encoding } });
    bytes += Number(reply.headers()['content-length']);
  }
  return bytes;
}
