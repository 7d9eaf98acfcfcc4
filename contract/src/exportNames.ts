import { findSuiteFormat } from './fileTypes';
import { splitExtension } from './names';

/** A suite file leaves Hayloft under its OpenDocument extension, which other apps recognize. */
export function getExportName({ name, mime }: { name: string; mime: string }): string {
  const suiteFormat = findSuiteFormat(mime);
  return suiteFormat ? splitExtension(name).stem + suiteFormat.openDocumentExtension : name;
}
