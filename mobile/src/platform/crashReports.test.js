import * as Sentry from '@sentry/react-native';
import { reportCrash, setCrashUser, startCrashReports } from './crashReports';

const SECRET = 'Takeover';

test('Sentry starts only with a DSN, and is sent the code location and the user id alone', () => {
  startCrashReports('');
  setCrashUser('u1');
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.setUser).not.toHaveBeenCalled();

  startCrashReports('https://key@sentry.example/1');
  setCrashUser('u1');
  const error = new TypeError(SECRET);
  reportCrash(error);
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'u1' });
  expect(Sentry.captureException).toHaveBeenCalledWith(error);

  const [{ beforeSend, beforeBreadcrumb, enableNative }] = Sentry.init.mock.lastCall;
  expect(enableNative).toBe(false);
  const frame = {
    function: 'open',
    lineno: 7,
    filename: `https://${SECRET}.example/search?q=${SECRET}`,
    vars: { title: SECRET },
  };
  const event = beforeSend({
    event_id: 'e1',
    message: SECRET,
    transaction: `/search?q=${SECRET}`,
    user: { id: 'u1', email: SECRET, ip_address: SECRET },
    request: { url: SECRET },
    breadcrumbs: [{ message: SECRET }],
    contexts: { device: { name: SECRET } },
    extra: { SECRET },
    tags: { SECRET },
    exception: {
      values: [{ type: 'TypeError', value: SECRET, mechanism: { data: { SECRET } }, stacktrace: { frames: [frame] } }],
    },
  });

  expect(JSON.stringify(event)).not.toContain(SECRET);
  expect(event).toMatchObject({
    event_id: 'e1',
    user: { id: 'u1' },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ function: 'open', lineno: 7 }] } }] },
  });
  expect(beforeBreadcrumb({ message: SECRET })).toBeNull();
});
