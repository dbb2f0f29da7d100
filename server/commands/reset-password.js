import { createResetLink } from '../accounts/password-changes.js';
import { userByEmail } from './user-by-email.js';
import { readConfig } from '../config.js';
import { withInstall } from '../context.js';

export async function run(email) {
  const config = readConfig();
  const { token } = await withInstall(config, ({ db }) =>
    db.write(async (trx) => createResetLink(trx, (await userByEmail(trx, email)).id, null)),
  );
  console.log(`Open this link within 7 days, with the address that you use for the server if that differs:`);
  console.log(`http://${config.HOST}:${config.PORT}/reset-password?token=${token}`);
}
