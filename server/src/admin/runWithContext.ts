import { parseConfig } from '../config';
import { closeContext, openContext, type ServerContext } from '../context';
import { requireMatchingDataDirectory } from '../storage/dataDirectoryIdentity';

export async function runWithContext(
  runCommand: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const context = await openContext(parseConfig(process.env));
  try {
    await requireMatchingDataDirectory(context);
    await runCommand(context);
  } finally {
    await closeContext(context);
  }
}
