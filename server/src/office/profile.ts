import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="DisableMacrosExecution"><value>true</value></prop>
    <prop oor:name="BlockUntrustedRefererLinks"><value>true</value></prop>
  </item>
</oor:items>
`;

/** Creates a LibreOffice user profile. Processes that share one profile lose conversions. */
export async function createProfile(profileDirectory: string): Promise<void> {
  const userDirectory = path.join(profileDirectory, 'user');
  await mkdir(userDirectory, { recursive: true });
  await writeFile(path.join(userDirectory, 'registrymodifications.xcu'), SETTINGS);
}
