/** Characters that have a meaning in a path or a file URL, or that Windows forbids. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%\p{Cc}]/gu;
/** A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_STEM_LENGTH = 60;

/** Replaces reserved characters in fileName and shortens it, keeping its extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = fileName.match(/\.\w{1,10}$/)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTER_PATTERN, '_');
  return [...stem].slice(0, MAX_STEM_LENGTH).join('') + extension;
}
