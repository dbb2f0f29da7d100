// The real server on a throwaway database. Jest cannot load it, so it runs here and takes calls from `office.js`.
import { openOffice } from '../../server/testing/office.js';

const office = await openOffice(undefined, JSON.parse(process.argv[2]));
const people = new Map([[office.admin?.id, office.admin]]);

const calls = {
  async addPerson(...details) {
    const person = await office.addPerson(...details);
    people.set(person.id, person);
    return person;
  },
  asPerson: (id, method, ...args) => people.get(id)[method](...args),
  runJobs: () => office.runJobs(),
};

process.on('message', async ({ id, call, args }) => {
  try {
    process.send({ id, result: await calls[call](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => office.close().finally(() => process.exit()));
process.send({ url: office.url, admin: office.admin });
