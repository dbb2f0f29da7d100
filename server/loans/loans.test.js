import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../testing/office.js';
import { grant } from '../testing/person.js';

// Berlin moves from UTC+1 to UTC+2 on 2027-03-28.
async function openLibrary(t) {
  const office = await openOffice(t, { at: '2027-03-25T08:00Z', timeZone: 'Europe/Berlin' });
  const librarian = await office.addPerson('Lena', 'librarian');
  const [ann, bob] = [await office.addPerson('Ann'), await office.addPerson('Bob')];
  const lendable = (title, fields) => office.admin.document(title, { lendable: true, ...fields });
  const ask = (person, { id }, term) =>
    person.post('/loans', { documentId: id, startDate: '2027-03-25', days: 7, ...term });
  const act = (action, { id }, body) => librarian.post(`/loans/${id}/${action}`, body);
  const statusOf = async ({ id }) => (await librarian.get(`/loans/${id}`)).status;
  const shelfStatusOf = async ({ id }) => (await office.admin.get(`/documents/${id}`)).loanStatus;
  async function reach(instant) {
    office.setTime(instant);
    await office.runJobs();
  }
  return {
    ...office,
    office,
    librarian,
    ann,
    bob,
    lendable,
    ask,
    act,
    statusOf,
    shelfStatusOf,
    reach,
    deed: await lendable('Deed'),
  };
}

const newsOf = async (person) =>
  (await person.all('/notifications')).map(({ kind, reason }) => [kind, reason].join(' ').trim()).reverse();

test('a loan runs in calendar days, leaves the document unedited, and counts in the history', async (t) => {
  const { librarian, ann, deed, ask, act, shelfStatusOf, reach } = await openLibrary(t);
  const request = await ask(ann, deed);
  await reach('2027-03-26T08:00Z');
  const loan = await act('approve', request);
  assert.deepEqual(
    [loan.status, loan.startAt, loan.dueAt],
    ['active', '2027-03-26T08:00:00.000Z', '2027-04-02T07:00:00.000Z'],
  );
  assert.equal(await shelfStatusOf(deed), 'on_loan');
  await act('return', loan);
  const { loanStatus, updatedAt } = await ann.get(`/documents/${deed.id}`);
  assert.deepEqual([loanStatus, updatedAt], ['available', deed.updatedAt]);
  const counts = { id: ann.id, displayName: 'Ann', borrowed: 1, returned: 1, returnedLate: 0, overdue: 0 };
  assert.deepEqual(await ann.get(`/loans/borrowers/${ann.id}`), counts);
  assert.deepEqual(await librarian.all('/loans/borrowers'), [counts]);
  assert.deepEqual(await ann.all('/notifications', { pending: true }), []);
  assert.deepEqual([await newsOf(librarian), await newsOf(ann)], [['loan_request'], ['loan_decision approved']]);
});

test('requests queue in order of arrival, and wait for the return', async (t) => {
  const { admin, librarian, ann, bob, deed, ask, act } = await openLibrary(t);
  const [first, second] = [await ask(ann, deed), await ask(bob, deed)];
  assert.deepEqual([first.queuePosition, second.queuePosition], [1, 2]);
  const again = { documentId: deed.id, startDate: '2027-03-25', days: 1 };
  assert.equal(await ann.refusal('POST', '/loans', again), 'already_requested');
  await act('approve', first);
  assert.equal(await admin.refusal('POST', '/loans', again), 'document_unavailable');
  const [waiting] = await librarian.all('/loans', { stage: 'waiting' });
  assert.deepEqual([waiting.id, waiting.queuePosition, waiting.can.approve], [second.id, 1, false]);
  const [entry] = await librarian.all('/loans/catalogue', { q: 'DEE' });
  assert.deepEqual([entry.loan.borrowerName, entry.queueLength], ['Ann', 1]);
  await act('return', first);
  assert.equal((await act('approve', second)).status, 'active');
  assert.equal(await librarian.refusal('POST', `/loans/${first.id}/return`, {}), 'loan_moved_on');
});

test('racing requests and approvals give one loan', async (t) => {
  const { librarian, ann, bob, deed, ask } = await openLibrary(t);
  const asked = await Promise.allSettled([ann, ann, ann, bob, bob].map((person) => ask(person, deed)));
  const requests = asked.flatMap(({ value }) => value ?? []);
  assert.equal(requests.length, 2);
  const statuses = await Promise.all(
    [...requests, ...requests].map(({ id }) => librarian.status('POST', `/loans/${id}/approve`, {})),
  );
  assert.deepEqual(statuses.sort(), [200, 409, 409, 409]);
});

test('a reservation starts on its day, and is overdue once, after its due day', async (t) => {
  const { ann, deed, ask, act, statusOf, shelfStatusOf, reach } = await openLibrary(t);
  const loan = await act('approve', await ask(ann, deed, { startDate: '2027-03-27', days: 3 }));
  await reach('2027-03-26T22:59Z');
  assert.deepEqual([await statusOf(loan), await shelfStatusOf(deed)], ['approved', 'reserved']);
  await reach('2027-03-26T23:00Z');
  assert.deepEqual([await statusOf(loan), await shelfStatusOf(deed)], ['active', 'on_loan']);
  await reach('2027-03-30T21:59Z');
  assert.equal(await statusOf(loan), 'active');
  await reach('2027-03-30T22:00Z');
  assert.equal(await statusOf(loan), 'overdue');
  await reach('2027-04-09T12:00Z');
  assert.deepEqual(await newsOf(ann), ['loan_decision approved', 'loan_due soon', 'loan_due overdue']);
  assert.equal((await act('return', loan)).returnedLate, true);
});

test('three overdue loans stop new requests until one is back', async (t) => {
  const { ann, deed, lendable, ask, act, reach } = await openLibrary(t);
  const loans = [];
  for (const title of ['A', 'B', 'C']) loans.push(await act('approve', await ask(ann, await lendable(title))));
  await reach('2027-05-01T08:00Z');
  const request = { documentId: deed.id, startDate: '2027-05-01', days: 1 };
  assert.equal(await ann.refusal('POST', '/loans', request), 'too_many_overdue');
  await act('return', loans[0]);
  assert.equal(await ann.refusal('POST', '/loans', { ...request, startDate: '2027-04-30' }), 'starts_in_past');
  assert.equal(await ann.status('POST', '/loans', request), 201);
});

test('only the borrower withdraws, and a withdrawn reservation frees the document', async (t) => {
  const { office, librarian, ann, bob, deed, ask, act, shelfStatusOf } = await openLibrary(t);
  const { id } = await act('approve', await ask(ann, deed, { startDate: '2027-04-01' }));
  const stranger = await office.addWorkspace('Stranger');
  for (const person of [bob, stranger]) {
    assert.equal(await person.status('POST', `/loans/${id}/withdraw`, {}), 404);
    assert.deepEqual(await person.all('/loans', { borrowerId: ann.id }), []);
  }
  assert.equal(await librarian.status('POST', `/loans/${id}/withdraw`, {}), 403);
  assert.equal((await ann.post(`/loans/${id}/withdraw`)).status, 'withdrawn');
  assert.equal(await shelfStatusOf(deed), 'available');
  assert.deepEqual(await librarian.all('/loans/borrowers'), []);
});

test('a loan does not name a document to someone who cannot read it', async (t) => {
  const { admin, librarian, ann, bob, lendable, ask } = await openLibrary(t);
  const secret = await lendable('Merger plan', { acl: [grant('user', ann)] });
  assert.equal(await bob.status('POST', '/loans', { documentId: secret.id, startDate: '2027-03-25', days: 1 }), 404);
  const { id } = await ask(ann, secret);
  const seen = await Promise.all(['/loans', '/loans/catalogue', '/notifications'].map((path) => librarian.all(path)));
  assert.equal(seen[0][0].documentState, 'restricted');
  assert.doesNotMatch(JSON.stringify(seen), /Merger/);
  await admin.patch(`/documents/${secret.id}`, { acl: [] });
  assert.equal(await librarian.refusal('POST', `/loans/${id}/approve`, {}), 'borrower_lost_access');
});

test('a document is not deleted while it is held, and its history outlives it', async (t) => {
  const { admin, ann, bob, deed, ask, act, statusOf, reach } = await openLibrary(t);
  const [loan, queued] = [await ask(ann, deed), await ask(bob, deed)];
  await act('approve', loan);
  assert.equal(await admin.refusal('DELETE', `/documents/${deed.id}`), 'document_on_loan');
  await act('return', loan);
  await admin.delete(`/documents/${deed.id}`);
  assert.equal(await statusOf(queued), 'rejected');
  await reach('2027-05-01T08:00Z');
  assert.deepEqual(await admin.all('/bin'), []);
  assert.deepEqual(
    (await ann.all('/loans')).map((row) => [row.status, row.documentState]),
    [['returned', 'deleted']],
  );
});

test("a deleted user's loans stay for the Librarian, and requests close when their document is no longer lent", async (t) => {
  const { admin, librarian, ann, bob, deed, lendable, ask, act, statusOf } = await openLibrary(t);
  const out = await act('approve', await ask(ann, await lendable('Map')));
  const [anns, bobs] = [await ask(ann, deed), await ask(bob, deed)];
  await admin.delete(`/users/${ann.id}`);
  assert.equal(await librarian.refusal('POST', `/loans/${anns.id}/approve`, {}), 'borrower_lost_access');
  await librarian.patch(`/documents/${deed.id}`, { lendable: false });
  assert.deepEqual(await Promise.all([out, anns, bobs].map(statusOf)), ['active', 'rejected', 'rejected']);
  assert.equal((await act('return', out)).borrowerName, 'Ann');
});
