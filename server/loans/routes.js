import { Problem, authorise, found } from '../errors.js';
import { createOnce } from '../http/create-once.js';
import { listOf } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { loanActions } from './actions.js';
import { listCatalogue } from './catalogue.js';
import { listBorrowers, peopleOf, presentBorrowers } from './history.js';
import { listLoans } from './lists.js';
import { isLibrarian, mayTake, suitsStatus } from './policy.js';
import { presentLoan } from './presenters.js';
import { requestLoan } from './request-loan.js';
import { borrowerReply, catalogueEntry, decision, loanQuery, loanReply, loanRequest, nameQuery } from './schemas.js';
import { loadLoan } from './store.js';

const tags = ['Loans'];
const librariansOnly = { permission: 'loans.approve' };

const ACTION_SUMMARIES = {
  approve: 'Lend the document, or reserve it if the loan starts on a later day',
  reject: 'Reject a request or a reservation',
  withdraw: "Withdraw one's own request or reservation",
  return: 'Record that the document is back',
};

export async function loanRoutes(api, { db }) {
  const readLoan = async (actor, id) => presentLoan(db.read, actor, await loadLoan(db.read, actor, id));

  api.get('/loans', {
    schema: {
      tags,
      summary: "One's own loans, or everyone's for a Librarian",
      querystring: loanQuery,
      response: { 200: listOf(loanReply) },
    },
    handler: ({ actor, query }) => listLoans(db.read, actor, query),
  });

  api.get('/loans/:id', {
    schema: { tags, summary: 'A loan', params: idParams, response: { 200: loanReply } },
    handler: ({ actor, params }) => readLoan(actor, params.id),
  });

  api.post('/loans', {
    schema: { tags, summary: 'Ask to borrow a document', body: loanRequest, response: { 201: loanReply } },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'loans', {
        create: (trx, id) => requestLoan(trx, actor, id, body),
        read: (id) => readLoan(actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  for (const [action, summary] of Object.entries(ACTION_SUMMARIES)) {
    api.post(`/loans/:id/${action}`, {
      schema: { tags, summary, params: idParams, body: decision, response: { 200: loanReply } },
      async handler({ actor, params, body }) {
        const changed = await db.write(async (trx) => {
          const loan = await loadLoan(trx, actor, params.id);
          authorise(mayTake(actor, action, loan));
          if (!suitsStatus(action, loan)) throw new Problem('loan_moved_on', { status: loan.status });
          return loanActions[action](trx, actor, loan, body?.note || loan.note);
        });
        return presentLoan(db.read, actor, changed);
      },
    });
  }

  api.get('/loans/catalogue', {
    config: librariansOnly,
    schema: {
      tags,
      summary: 'Lendable documents, with their holders and queues',
      querystring: nameQuery,
      response: { 200: listOf(catalogueEntry) },
    },
    handler: ({ actor, query }) => listCatalogue(db.read, actor, query),
  });

  api.get('/loans/borrowers', {
    config: librariansOnly,
    schema: {
      tags,
      summary: 'Everyone who has borrowed, with their counts',
      querystring: nameQuery,
      response: { 200: listOf(borrowerReply) },
    },
    handler: ({ actor, query }) => listBorrowers(db.read, actor, query),
  });

  api.get('/loans/borrowers/:id', {
    schema: {
      tags,
      summary: "One person's counts of loans and returns",
      params: idParams,
      response: { 200: borrowerReply },
    },
    async handler({ actor, params }) {
      const person = found(await peopleOf(db.read, actor).where('id', '=', params.id).executeTakeFirst());
      authorise(person.id === actor.id || isLibrarian(actor));
      return (await presentBorrowers(db.read, [person]))[0];
    },
  });
}
