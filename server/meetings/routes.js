import { Problem, authorise } from '../errors.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged } from '../http/edit-conflicts.js';
import { listOf, pageQuery } from '../http/paging.js';
import { idParams, noContent } from '../http/schemas.js';
import { assertSlot, cancelMeeting, createMeeting, editMeeting } from './changes.js';
import { conflictsOf } from './conflicts.js';
import { listMeetings } from './lists.js';
import { isInvited, isOver, mayEdit } from './policy.js';
import { presentMeeting, presentMeetings } from './presenters.js';
import { answerMeeting, listAnswers } from './rsvps.js';
import {
  conflictReply,
  conflictRequest,
  meetingChanges,
  meetingQuery,
  meetingReply,
  meetingSummary,
  newMeeting,
  rsvpReply,
  rsvpRequest,
} from './schemas.js';
import { loadMeeting } from './store.js';

const tags = ['Meetings'];

async function loadOwnMeeting(db, actor, id) {
  const meeting = await loadMeeting(db, actor, id);
  authorise(mayEdit(actor, meeting));
  return meeting;
}

export async function meetingRoutes(api, { db }) {
  const readMeeting = async (actor, id) => presentMeeting(db.read, actor, await loadMeeting(db.read, actor, id));

  api.get('/meetings', {
    schema: {
      tags,
      summary: "The caller's meetings, earliest first",
      querystring: meetingQuery,
      response: { 200: listOf(meetingSummary) },
    },
    handler: ({ actor, query }) => listMeetings(db.read, actor, query),
  });

  api.get('/meetings/:id', {
    schema: { tags, summary: 'A meeting', params: idParams, response: { 200: meetingReply } },
    handler: ({ actor, params }) => readMeeting(actor, params.id),
  });

  api.post('/meetings', {
    schema: {
      tags,
      summary: 'Schedule a meeting. A clash only warns',
      body: newMeeting,
      response: { 201: meetingReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'meetings', {
        create: (trx, id) => createMeeting(trx, actor, id, body),
        read: (id) => readMeeting(actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  api.post('/meetings/conflicts', {
    schema: {
      tags,
      summary: 'Who is already booked at a time',
      body: conflictRequest,
      response: { 200: conflictReply },
    },
    async handler({ actor, body }) {
      assertSlot(body);
      if (body.id) await loadOwnMeeting(db.read, actor, body.id);
      return { conflicts: await conflictsOf(db.read, actor, body) };
    },
  });

  api.patch('/meetings/:id', {
    schema: {
      tags,
      summary: 'Change a meeting',
      params: idParams,
      body: meetingChanges,
      response: { 200: meetingReply },
    },
    async handler({ actor, params, body: { expected, ...changes } }) {
      await db.write(async (trx) => {
        const meeting = await loadOwnMeeting(trx, actor, params.id);
        const [current] = await presentMeetings(trx, actor, [meeting]);
        assertUnchanged(current, { expected, ...changes });
        await editMeeting(trx, actor, meeting, changes);
      });
      return readMeeting(actor, params.id);
    },
  });

  api.delete('/meetings/:id', {
    schema: { tags, summary: 'Cancel a meeting', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => cancelMeeting(trx, actor, await loadOwnMeeting(trx, actor, params.id)));
      return reply.code(204).send();
    },
  });

  api.get('/meetings/:id/rsvps', {
    schema: {
      tags,
      summary: 'Everyone who is invited, with their answer',
      params: idParams,
      querystring: pageQuery,
      response: { 200: listOf(rsvpReply) },
    },
    handler: async ({ actor, params, query }) =>
      listAnswers(db.read, await loadMeeting(db.read, actor, params.id), query),
  });

  api.put('/meetings/:id/rsvp', {
    schema: {
      tags,
      summary: 'Answer an invitation',
      params: idParams,
      body: rsvpRequest,
      response: { 200: meetingReply },
    },
    async handler({ actor, params, body }) {
      await db.write(async (trx) => {
        const meeting = await loadMeeting(trx, actor, params.id);
        authorise(isInvited(actor, meeting));
        if (isOver(meeting)) throw new Problem('meeting_over');
        await answerMeeting(trx, actor, meeting, body.answer);
      });
      return readMeeting(actor, params.id);
    },
  });
}
