const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
// By TIFF's number for a value's type.
const BYTES_PER_VALUE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

function positionsOf(text: string, bytes: Uint8Array) {
  const wanted = [...text].map(letter => letter.charCodeAt(0));
  const found = [];
  for (let at = bytes.indexOf(wanted[0]!); at >= 0; at = bytes.indexOf(wanted[0]!, at + 1)) {
    if (wanted.every((code, offset) => bytes[at + offset] === code)) {
      found.push(at);
    }
  }
  return found;
}

function eraseGpsDirectory(tiff: Uint8Array, littleEndian: boolean) {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const short = (at: number) => (at + 2 <= tiff.length ? view.getUint16(at, littleEndian) : 0);
  const long = (at: number) => (at + 4 <= tiff.length ? view.getUint32(at, littleEndian) : 0);
  const entriesAt = (directory: number) =>
    Array.from({length: short(directory)}, (_, index) => directory + 2 + index * ENTRY_BYTES);

  for (const pointer of entriesAt(long(4)).filter(entry => short(entry) === GPS_DIRECTORY_TAG)) {
    const directory = long(pointer + 8);
    const entries = entriesAt(directory);
    for (const entry of entries) {
      const size = (BYTES_PER_VALUE[short(entry + 2)] ?? 0) * long(entry + 4);
      if (size > 4) {
        tiff.fill(0, long(entry + 8), long(entry + 8) + size);
      }
    }
    tiff.fill(0, directory, directory + 2 + entries.length * ENTRY_BYTES);
  }
}

/**
 * Blanks a JPEG's or HEIC's GPS and XMP data in place, and keeps its orientation. The picker drops
 * them as it re-encodes a photo, but hands back the original when it cannot.
 */
export function erasePhotoLocation(bytes: Uint8Array) {
  positionsOf('Exif\0\0II*\0', bytes).forEach(at =>
    eraseGpsDirectory(bytes.subarray(at + 6), true),
  );
  positionsOf('Exif\0\0MM\0*', bytes).forEach(at =>
    eraseGpsDirectory(bytes.subarray(at + 6), false),
  );
  const xmpEnds = positionsOf('</x:xmpmeta>', bytes).map(at => at + '</x:xmpmeta>'.length);
  for (const start of positionsOf('<x:xmpmeta', bytes)) {
    bytes.fill(0x20, start, xmpEnds.find(end => end > start) ?? start);
  }
}
