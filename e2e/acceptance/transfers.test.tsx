import { screen } from '@testing-library/react-native';
import { createUser, launchApp, pressButton } from './support/app';

const STORAGE_FULL = {
  status: 507,
  body: { code: 'storage_full', message: 'The server has run out of storage space' },
};

async function uploadScan(uploadFault?) {
  const phone = await launchApp(await createUser());
  phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && uploadFault);
  phone.platform.documentPicker.addFile('scan.bin', 'scanned page');
  await pressButton('Upload');
  return phone;
}

it('lists a picked file once it is uploaded', async () => {
  await uploadScan();

  expect(await screen.findByRole('button', { name: 'scan.bin' })).toBeOnTheScreen();
});

it('retries a failed upload from the Transfers screen', async () => {
  const phone = await uploadScan(STORAGE_FULL);
  await pressButton('View transfers');
  await screen.findByText('The server has run out of storage space');
  phone.proxy.clearFaults();

  await pressButton('Retry scan.bin');

  expect(await screen.findByText('Uploaded · 12 B')).toBeOnTheScreen();
});

it('cancels a running upload', async () => {
  await uploadScan('hang');
  await pressButton('View transfers');
  await screen.findByRole('progressbar', { name: 'Progress of scan.bin' });

  await pressButton('Cancel scan.bin');

  expect(await screen.findByText('No transfers')).toBeOnTheScreen();
});
