import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const DETECTION_SAMPLE_BYTES = 256 * 1024;
const WESTERN_CODE_PAGE = 'windows-1252';
const UTF_16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

/** Excel saves plain CSV in the Windows code page of the user's language. */
// prettier-ignore
const CODE_PAGES_BY_LANGUAGE: Record<string, string> = {
  pl: 'windows-1250', cs: 'windows-1250', ro: 'windows-1250', hu: 'windows-1250', hr: 'windows-1250',
  ru: 'windows-1251', uk: 'windows-1251', el: 'windows-1253', tr: 'windows-1254', he: 'windows-1255',
  ar: 'windows-1256', vi: 'windows-1258', th: 'windows-874', ja: 'cp932', zh: 'gb18030', 'zh-Hant': 'big5', ko: 'cp949',
};

export function decodeText(bytes: Buffer, language: string | undefined): string {
  return iconv.decode(bytes, selectEncoding(bytes, language));
}

function selectEncoding(bytes: Buffer, language: string | undefined): string {
  if (UTF_16_BYTE_ORDER_MARKS.includes(bytes.toString('hex', 0, 2))) return 'utf-16';
  if (isUtf8(bytes)) return 'utf-8';
  if (language !== undefined) return CODE_PAGES_BY_LANGUAGE[language] ?? WESTERN_CODE_PAGE;
  return chardet.detect(bytes.subarray(0, DETECTION_SAMPLE_BYTES)) ?? WESTERN_CODE_PAGE;
}
