import pick from 'lodash/pick';

const FRAME_FIELDS = ['function', 'lineno', 'colno', 'in_app', 'platform'];
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

// A frame's file can be the page's own address, which holds search words and invite tokens.
const scrubFrame = (frame) => ({
  ...pick(frame, FRAME_FIELDS),
  filename: frame.filename?.replace(/^https?:\/\/[^/]*|[?#].*$/g, ''),
});

const scrubException = ({ type, stacktrace, mechanism }) => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

/**
 * Rebuilds a Sentry event from the parts known to be safe: the kind of error, where in the code, and the user's id.
 * Even its message goes, as engines and libraries quote data in them.
 */
function scrubCrash(event) {
  return {
    ...pick(event, EVENT_FIELDS),
    user: event.user?.id ? { id: event.user.id } : undefined,
    exception: { values: (event.exception?.values ?? []).map(scrubException) },
  };
}

export const PRIVATE_OPTIONS = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeBreadcrumb: () => null,
  beforeSend: scrubCrash,
};
