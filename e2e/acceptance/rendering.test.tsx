import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestEntry } from '@hayloft/dev/testing/createTestEntry';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { AppText } from '@/components/AppText';
import { createUser, getListedNames, pressButton, renderApp, selectEntries } from './support/app';

// Every row renders its text through AppText, so its calls show which rows rendered.
jest.mock('@/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText').AppText),
}));

/** The row height that nativeMocks.js reports. Its viewport holds 12 rows. */
const ROW_HEIGHT = 72;
const MAX_MOUNTED_ROWS = 40;

/** Launches the app on a root folder whose listing holds 0.txt, 1.txt and so on. */
async function launchWithEntries(entryCount) {
  const user = await createUser();
  const listingPath = `/folders/${user.rootFolderId}/entries`;
  const { data: emptyPage } = await user.http.get(listingPath);
  const entries = Array.from({ length: entryCount }, (_, index) =>
    createTestEntry(`${index}.txt`, { parentId: user.rootFolderId }),
  );
  const phone = await createSignedInPhone(user);
  phone.proxy.setFaults(({ path }) => {
    if (path.startsWith(listingPath)) return { status: 200, body: { ...emptyPage, entries } };
    return path.startsWith('/uploads') && 'hang';
  });
  renderApp(phone);
  await screen.findByText('0.txt');
  return phone;
}

/** Starts an upload that never ends, and returns a function that reports its progress. */
async function startUpload({ platform, session }) {
  const { progressStore } = session.transferQueue;
  platform.documentPicker.addFile('scan.bin', 'scanned page');
  await pressButton('Add');
  await pressButton('Upload files');
  await waitFor(() => expect(Object.values(progressStore.getState())).toHaveLength(1));
  const [progress] = Object.values(progressStore.getState());
  return (transferredBytes) =>
    progressStore.setState({ [progress.id]: { ...progress, transferredBytes } });
}

/** `action` is synchronous, so no response of the server causes a render meanwhile. */
function recordRenderedTexts(action) {
  AppText.mockClear();
  act(() => void action());
  return AppText.mock.calls.map(([props]) => props.children);
}

it('mounts a bounded number of rows in a folder of 10,000 entries', async () => {
  await launchWithEntries(10_000);

  fireEvent.scroll(screen.getByTestId('entry-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 9000 * ROW_HEIGHT },
      contentSize: { width: 390, height: 10_000 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByText('9000.txt')).toBeOnTheScreen();
  expect(getListedNames().length).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});

it('re-renders only the row that joins the selection', async () => {
  await launchWithEntries(5);
  await selectEntries('0.txt');
  const checkbox = screen.getByRole('checkbox', { name: '3.txt' });

  const texts = recordRenderedTexts(() => fireEvent.press(checkbox));

  expect(texts.filter((text) => /\.txt$/.test(text))).toEqual(['3.txt']);
});

it('re-renders only the byte count when a transfer progresses', async () => {
  const reportProgress = await startUpload(await launchWithEntries(5));
  await pressButton('View transfers');
  await screen.findByRole('progressbar', { name: 'Progress of scan.bin' });

  const texts = recordRenderedTexts(() => reportProgress(5));

  expect(texts).toEqual(['5 B of 12 B']);
});
