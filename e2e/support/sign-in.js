/** Leaves the browser as the sign-in screen would, as `person` (anything with an email and a password), and opens `path`. */
export async function signInAs(page, url, { email, password }, path = '/') {
  const reply = await page.request.post(`${url}/api/v1/auth/signin`, {
    headers: { 'X-Session-Store': 'cookie' },
    data: { email, password },
  });
  if (!reply.ok()) throw new Error(`${email} could not sign in: ${await reply.text()}`);
  const { user, workspace } = await reply.json();

  // Any address of the server gives access to its storage; this one does not start the app.
  await page.goto(`${url}/api/v1/health`);
  const session = JSON.stringify({ state: { user, workspace }, version: 0 });
  await page.evaluate((stored) => localStorage.setItem('ewms.session', stored), session);
  await page.goto(url + path);
}
