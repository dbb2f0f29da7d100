// A task's row after each kind of change. Nothing here touches the database.

export const withAssignee = (task, { assigneeType, assigneeId }, at) => ({
  ...task,
  assigneeType,
  assigneeId,
  personId: assigneeType === 'user' ? assigneeId : null,
  assignedAt: at,
});

/** A group's task counts for a person only while it is done, and only if a member completed it. */
export function withStatus(task, status, { actor, now }) {
  const isDone = status === 'done';
  const completingMemberId = isDone && actor.groupIds.includes(task.assigneeId) ? actor.id : null;
  return {
    ...task,
    status,
    completedAt: isDone ? now : null,
    completedBy: isDone ? actor.id : null,
    personId: task.assigneeType === 'user' ? task.assigneeId : completingMemberId,
  };
}
