import { screen } from '@testing-library/react-native';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import {
  chooseEntryAction,
  createUser,
  getListedNames,
  launchApp,
  pressButton,
  selectEntries,
} from './support/app';

const JOB_TIMEOUT = { timeout: 50_000 };

it('converts report.docx into the suite doc "report", and keeps the original (acceptance check 4)', async () => {
  const user = await createUser();
  await user.createFile('report.docx', { content: readFixture('formats/sample.docx') });
  await launchApp(user);
  await chooseEntryAction('report.docx', 'Convert');
  await screen.findByText('Word document');
  await screen.findByText('Hayloft Doc');

  await pressButton('Convert');

  await screen.findByText('Converted “report.docx”', {}, JOB_TIMEOUT);
  expect(getListedNames()).toEqual(['report.docx', 'report']);
  expect(screen.getByText(/^Doc · /)).toBeOnTheScreen();
});

it('does not offer Convert for a PDF (acceptance check 5)', async () => {
  const user = await createUser();
  await user.createFile('lease.pdf');
  await launchApp(user);

  await selectEntries('lease.pdf');
  await pressButton('More');

  await screen.findByRole('button', { name: 'Rename' });
  expect(screen.queryByText('Convert', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('retries only the file of a selection that failed', async () => {
  const user = await createUser();
  const emptyFile = await user.createFile('orders.csv', { content: '' });
  await user.createFile('prices.csv');
  await launchApp(user);
  await selectEntries('orders.csv', 'prices.csv');
  await pressButton('More');
  await pressButton('Convert');
  await screen.findByText('Convert 2 files');
  await pressButton('Convert');
  await screen.findByText('This file is empty', {}, JOB_TIMEOUT);
  await screen.findByRole('heading', { name: '1 of 2 converted' }, JOB_TIMEOUT);
  await user.replaceContent(emptyFile, 'Tea,2');

  await pressButton('Retry');

  await screen.findByText('Converted 2 items', {}, JOB_TIMEOUT);
  expect(getListedNames()).toEqual(['orders.csv', 'orders', 'prices.csv', 'prices']);
});
