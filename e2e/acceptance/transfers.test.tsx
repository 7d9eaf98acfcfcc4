import { screen, waitFor } from '@testing-library/react-native';
import { createUser, launchApp, pressButton } from './support/app';

const STORAGE_FULL = {
  status: 507,
  body: { code: 'storage_full', message: 'The server has run out of storage space' },
};

async function uploadFiles(names, uploadFault?) {
  const phone = await launchApp(await createUser());
  phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && uploadFault);
  for (const name of names) phone.platform.documentPicker.addFile(name, 'scanned page');
  await pressButton('Upload');
  return phone;
}

it('lists a picked file once it is uploaded', async () => {
  await uploadFiles(['scan.bin']);

  expect(await screen.findByRole('button', { name: 'scan.bin' })).toBeOnTheScreen();
});

it('retries a failed upload from the Transfers screen', async () => {
  const phone = await uploadFiles(['scan.bin'], STORAGE_FULL);
  await pressButton('View transfers');
  await screen.findByText('The server has run out of storage space');
  phone.proxy.clearFaults();

  await pressButton('Retry scan.bin');

  expect(await screen.findByText('Uploaded · 12 B')).toBeOnTheScreen();
});

it('retries every failed upload with Retry all', async () => {
  const phone = await uploadFiles(['a.bin', 'b.bin'], STORAGE_FULL);
  await screen.findByText('2 transfers failed');
  await pressButton('View transfers');
  phone.proxy.clearFaults();

  await pressButton('Retry all');

  await waitFor(() => expect(screen.getAllByText('Uploaded · 12 B').length).toBe(2));
});

it('cancels a running upload', async () => {
  await uploadFiles(['scan.bin'], 'hang');
  await pressButton('View transfers');
  await screen.findByRole('progressbar', { name: 'Progress of scan.bin' });

  await pressButton('Cancel scan.bin');

  expect(await screen.findByText('No transfers')).toBeOnTheScreen();
});
