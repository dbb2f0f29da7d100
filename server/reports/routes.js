import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { countIntervals, defaultInterval } from '../../domain/periods.js';
import { fieldProblem } from '../errors.js';
import { viewerOf } from '../figures/policy.js';
import { openScope } from '../figures/scopes.js';
import { clockOf } from '../figures/spans.js';
import { sendDownload } from '../http/download.js';
import { growingFile } from '../http/growing-file.js';
import { JsonText } from '../http/serializers.js';
import { fileDetailsOf } from './exports/file-details.js';
import * as schemas from './schemas.js';
import { listScopes, scopeTypesOf } from './scope-choices.js';

const tags = ['Reports'];
const [REPORT, LISTS, EXPORT] = ['report.js', 'lists.js', 'exports/export.js'].map(
  (path) => new URL(path, import.meta.url),
);

const inputOf = (actor, query) => ({ actor, query, clock: clockOf(actor) });
const laneOf = (query) => (query.scope === 'workspace' ? 'workspace' : 'reports');

function assertReportQuery(query) {
  if (!query.scopeId && !['me', 'workspace'].includes(query.scope)) throw fieldProblem('scopeId', 'scope_id_missing');
  if (query.to < query.from) throw fieldProblem('to', 'period_reversed');
  if (countIntervals(query, query.interval ?? defaultInterval(query)) > LIMITS.reportIntervals) {
    throw fieldProblem('interval', 'too_many_intervals', { limit: LIMITS.reportIntervals });
  }
}

export async function reportRoutes(api, { db, lanes, storage }) {
  function read(request, module, name) {
    const { query } = request;
    return request.readAsActor(async (actor) => {
      assertReportQuery(query);
      return lanes.run(laneOf(query), module, name, inputOf(actor, query));
    });
  }

  api.get('/reports/scopes', {
    schema: { tags, summary: 'The kinds of scope that the caller may see', response: { 200: schemas.scopeTypes } },
    handler: async ({ actor }) => scopeTypesOf(db.read, await viewerOf(db.read, actor)),
  });

  api.get('/reports/scopes/:type', {
    schema: {
      tags,
      summary: 'The people, groups or projects whose reports the caller may see',
      params: schemas.scopeParams,
      querystring: schemas.scopeListQuery,
      response: { 200: schemas.scopeList },
    },
    handler: async ({ actor, params, query }) =>
      listScopes(db.read, await viewerOf(db.read, actor), params.type, query),
  });

  api.get('/reports', {
    config: { headStart: true },
    schema: {
      tags,
      summary: 'The figures of a scope and period',
      querystring: schemas.reportQuery,
      response: { 200: schemas.report },
    },
    handler: async (request) => new JsonText(await read(request, REPORT, 'reportJson')),
  });

  api.get('/reports/tasks', {
    config: { headStart: true },
    schema: {
      tags,
      summary: 'The tasks behind a figure',
      querystring: schemas.taskListQuery,
      response: { 200: schemas.taskList },
    },
    handler: (request) => read(request, LISTS, 'listTasks'),
  });

  api.get('/reports/loans', {
    config: { headStart: true },
    schema: {
      tags,
      summary: 'The loans behind a figure',
      querystring: schemas.loanListQuery,
      response: { 200: schemas.loanList },
    },
    handler: (request) => read(request, LISTS, 'listLoans'),
  });

  api.get('/reports/export', {
    schema: {
      tags,
      summary: 'A report as an XLSX, CSV or PDF file',
      querystring: schemas.exportQuery,
      response: { 200: z.unknown().describe('The file') },
    },
    async handler(request, reply) {
      const { actor, query } = request;
      // A refusal need not wait in line for the lane.
      assertReportQuery(query);
      const { scope } = await openScope(db.read, actor, query);
      const path = storage.scratchPath();
      const write = () => lanes.run('exports', EXPORT, 'writeExport', { ...inputOf(actor, query), path });
      const file = await growingFile(path, reply.raw, write);
      return sendDownload(reply, file, fileDetailsOf(scope, query));
    },
  });
}
