import { idSchema } from '@hayloft/contract/ids';
import { Command } from 'commander';
import { listDevices, removeDevice } from '../auth/sessionService';
import { requireUserByUsername } from '../auth/userService';
import { runWithContext } from './runWithContext';

export function createDeviceCommand(): Command {
  const command = new Command('device').description("manage a user's signed-in devices");

  command
    .command('list')
    .description('print the id, last use, status and name of each device, separated by tabs')
    .argument('<username>')
    .action((username: string) =>
      runWithContext(async ({ database }) => {
        const user = await requireUserByUsername(database, username);
        for (const { id, lastUsedAt, isSignedIn, deviceName } of await listDevices(
          database,
          user.id,
        )) {
          console.log(
            [id, lastUsedAt, isSignedIn ? 'signed in' : 'signed out', deviceName].join('\t'),
          );
        }
      }),
    );

  command
    .command('remove')
    .description('sign a device out; it erases its cache and offline copies when it next connects')
    .argument('<username>')
    .argument('<device-id>', 'an id from "device list"')
    .action((username: string, deviceId: string) =>
      runWithContext(async ({ database }) => {
        if (!idSchema.safeParse(deviceId).success)
          throw new Error(`device-id must be a UUID from "device list", got ${deviceId}`);
        const user = await requireUserByUsername(database, username);
        await removeDevice(database, user.id, deviceId);
        console.log(`Removed device ${deviceId}`);
      }),
    );

  return command;
}
