export const STATUS_TONES = { todo: 'blue', in_progress: 'amber', review: 'violet', cancelled: 'slate' };
