/** A meeting is seen by its creator, its participants and the members of its groups, and by nobody else. */
export const diaryIdsOf = (actor) => [actor.id, ...actor.groupIds];

/** Cancelled ones included. Users and groups belong to one workspace, so their ids confine the query to it. */
export const visibleMeetings = (db, actor) =>
  db
    .selectFrom('meetings')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('meetingPeople')
          .select('meetingId')
          .whereRef('meetingId', '=', 'meetings.id')
          .where('principalId', 'in', diaryIdsOf(actor)),
      ),
    );

export const inviteeIdsOf = (meeting) => [...meeting.participantIds, ...meeting.groupIds];

export const mayEdit = (actor, meeting) => meeting.createdBy === actor.id;

export const isInvited = (actor, meeting) => inviteeIdsOf(meeting).some((id) => diaryIdsOf(actor).includes(id));

export const isOver = (meeting) => meeting.endAt <= Date.now();
