import { TASK_COUNT_LIMIT } from '../../../../domain/tasks.js';

export const STATUS_TONES = { todo: 'blue', in_progress: 'amber', review: 'violet', done: 'green', cancelled: 'slate' };

export const countLabel = (count) => (count >= TASK_COUNT_LIMIT ? `${TASK_COUNT_LIMIT - 1}+` : String(count));
