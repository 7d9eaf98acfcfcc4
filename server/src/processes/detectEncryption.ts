// Usage: detectEncryption INPUT_PATH
// Prints whether the office file is encrypted, as JSON.
import { readFileSync } from 'node:fs';
import { MIB } from '@hayloft/contract/limits';
import { unzipSync } from 'fflate';
import officeCrypto from 'officecrypto-tool';

const ZIP_SIGNATURE = 'PK';
const MANIFEST_PATH = 'META-INF/manifest.xml';
const MAX_MANIFEST_BYTES = 16 * MIB;

function isEncrypted(content: Buffer): boolean {
  const isZip = content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  try {
    return isZip ? isEncryptedOpenDocument(content) : officeCrypto.isEncrypted(content);
  } catch {
    // The container is damaged.
    return false;
  }
}

function isEncryptedOpenDocument(content: Buffer): boolean {
  const files = unzipSync(content, {
    filter: (file) => file.name === MANIFEST_PATH && file.originalSize <= MAX_MANIFEST_BYTES,
  });
  return Buffer.from(files[MANIFEST_PATH] ?? []).includes('encryption-data');
}

const [inputPath = ''] = process.argv.slice(2);
console.log(JSON.stringify(isEncrypted(readFileSync(inputPath))));
