import path from 'node:path';

/** Windows refuses these characters and device names, and drops trailing dots and spaces. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*\p{Cc}]|[. ]$/gu;
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
/** File systems allow 255 bytes; the remainder is reserved for a counter and the extension. */
const MAX_STEM_BYTES = 220;

function toSafeName(name: string): string {
  return name.normalize().replace(UNSAFE_CHARACTERS, '_').replace(DEVICE_NAME, '_$&');
}

function shortenStem(stem: string): string {
  const characters = [...stem];
  while (Buffer.byteLength(characters.join('')) > MAX_STEM_BYTES) characters.pop();
  return characters.join('');
}

/** Returns a function that gives each file its own path, also on a case-insensitive disk. */
export function createPathAllocator() {
  const nextCounts = new Map<string, number>();
  return function allocatePath(directories: string[], fileName: string): string {
    const { name, ext } = path.posix.parse(toSafeName(fileName));
    const stem = [...directories.map(toSafeName), shortenStem(name)].join('/');
    const formatPath = (count: number) => (count === 1 ? stem + ext : `${stem} (${count})${ext}`);
    const baseKey = formatPath(1).toLowerCase();
    let count = nextCounts.get(baseKey) ?? 1;
    while (nextCounts.has(formatPath(count).toLowerCase())) count++;
    nextCounts.set(formatPath(count).toLowerCase(), 2);
    nextCounts.set(baseKey, count + 1);
    return formatPath(count);
  };
}
