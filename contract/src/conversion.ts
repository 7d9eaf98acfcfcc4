import { SUITE_FORMATS, type SuiteType } from './fileTypes';
import { addNameSuffix, splitExtension } from './names';

export interface ConversionFormat {
  /** The name of the source format, for users. */
  title: string;
  targetType: SuiteType;
}

const CONVERSION_FORMATS: Record<string, ConversionFormat> = {
  '.xlsx': { title: 'Excel workbook', targetType: 'sheet' },
  '.xlsm': { title: 'Excel macro workbook', targetType: 'sheet' },
  '.xltx': { title: 'Excel template', targetType: 'sheet' },
  '.xltm': { title: 'Excel macro template', targetType: 'sheet' },
  '.csv': { title: 'CSV table', targetType: 'sheet' },
  '.xls': { title: 'Excel 97–2003 workbook', targetType: 'sheet' },
  '.xlt': { title: 'Excel 97–2003 template', targetType: 'sheet' },
  '.ods': { title: 'OpenDocument spreadsheet', targetType: 'sheet' },
  '.ots': { title: 'OpenDocument template', targetType: 'sheet' },
  '.docx': { title: 'Word document', targetType: 'doc' },
  '.odt': { title: 'OpenDocument text', targetType: 'doc' },
  '.rtf': { title: 'Rich text', targetType: 'doc' },
  '.doc': { title: 'Word 97–2003 document', targetType: 'doc' },
};

export const CONVERTIBLE_EXTENSIONS = Object.keys(CONVERSION_FORMATS);

/** Returns undefined when a file called `name` cannot be converted. */
export function findConversionFormat(name: string): ConversionFormat | undefined {
  return CONVERSION_FORMATS[splitExtension(name).extension.toLowerCase()];
}

/** Replaces the extension of `name`, and shortens the stem if the result would be too long. */
export function getConvertedName(name: string, targetType: SuiteType): string {
  const convertedName = splitExtension(name).stem + SUITE_FORMATS[targetType].extension;
  return addNameSuffix({ name: convertedName, isFolder: false }, '');
}
