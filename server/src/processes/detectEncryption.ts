// Usage: detectEncryption INPUT_PATH. Prints whether the office file is encrypted, as JSON.
import { readFileSync } from 'node:fs';
import cfb from 'cfb';
import officeCrypto from 'officecrypto-tool';

function isEncrypted(content: Buffer): boolean {
  try {
    if (content.toString('latin1', 0, 2) !== 'PK') return officeCrypto.isEncrypted(content);
    const manifest = cfb.find(cfb.read(content, { type: 'buffer' }), '/META-INF/manifest.xml');
    return Buffer.from(manifest?.content ?? []).includes('encryption-data');
  } catch {
    // The container is damaged.
    return false;
  }
}

const [inputPath = ''] = process.argv.slice(2);
console.log(JSON.stringify(isEncrypted(readFileSync(inputPath))));
