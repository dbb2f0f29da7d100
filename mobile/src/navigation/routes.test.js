// Renders every route in app/ against a real server, so that a new screen cannot go untried on a phone.
import { screen, waitFor } from '@testing-library/react-native';
import { addRecords, addressOf, pathOf } from '../../../e2e/support/screens';
import { appRoutes, currentPath, renderApp, signInAs } from '../../testing/app';
import { openOffice } from '../../testing/office';
import { queryClient } from '../api/queryClient';
import { signOut } from '../auth/session';
import { i18n } from '../i18n';

const files = appRoutes()
  .keys()
  .filter((file) => !/_layout|\+not-found/.test(file));
const pathsIn = (group) => files.filter((file) => file.includes(group)).map(pathOf);

let office;
let records;
let missingTexts;

async function expectToRender(path) {
  const address = addressOf(path, records);
  await renderApp(address);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(queryClient.isFetching() + screen.queryAllByLabelText('Loading').length).toBe(0));

  expect(currentPath().split('?')[0]).toBe(address.split('?')[0]);
  expect(screen.queryByText(/^(Something went wrong|Could not load this|Not available|Page not found)/)).toBeNull();
  expect(missingTexts).toEqual([]);
}

beforeAll(async () => {
  office = await openOffice();
  records = await addRecords(office);
  Object.assign(i18n.options, {
    saveMissing: true,
    missingKeyHandler: (_, namespace, key) => missingTexts.push(`${namespace}:${key}`),
  });
});

beforeEach(() => {
  missingTexts = [];
});

describe('signed in', () => {
  beforeAll(() => signInAs(office.admin));
  afterAll(signOut);
  test.each(pathsIn('(app)'))('%s', expectToRender);
});

describe('signed out', () => {
  test.each(pathsIn('(auth)'))('%s', expectToRender);
});
