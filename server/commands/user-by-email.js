import { actorOfUser } from '../accounts/actor.js';
import { typedEmail } from '../accounts/schemas.js';
import { CommandError } from '../command-error.js';

/** The actor whom the operator names on the command line. */
export async function userByEmail(db, email) {
  const address = typedEmail.safeParse(email).data ?? '';
  const user = await db.selectFrom('users').select('id').where('email', '=', address).executeTakeFirst();
  const actor = user && (await actorOfUser(db, user.id));
  if (!actor) throw new CommandError(`No active user has the email ${email}.`);
  return actor;
}
