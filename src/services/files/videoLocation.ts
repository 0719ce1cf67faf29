import {Buffer} from 'buffer';
import {CHUNK_BYTES} from '@rallykin/core';

/** The start of a box that is enough to judge it by. */
export const BOX_GLIMPSE_BYTES = 96;

const CONTAINERS = ['moov', 'trak', 'udta', 'meta', 'ilst'];
// Android's box, or an item in Apple's list, and then a place such as "+51.5007-000.1246".
const WRITTEN_PLACE = /^(.{4}©xyz.{4}|.{12}data.{8})([+-][\d.]+[+-][\d.+-]+)/s;

interface Blank {
  from: number;
  to: number;
  filler: string;
}

function blanksIn(glimpse: string, type: string, size: number): Blank[] {
  if (type === 'loci') {
    return [{from: 8, to: size, filler: '\0'}];
  }
  const xmpAt = type === 'uuid' || type === 'XMP_' ? glimpse.search(/<\?xpacket|<x:xmpmeta/) : -1;
  if (xmpAt >= 0) {
    return [{from: xmpAt, to: size, filler: ' '}];
  }
  const [, header = '', place = ''] = WRITTEN_PLACE.exec(glimpse) ?? [];
  return [...place.matchAll(/\d+/g)].map(({0: digits, index}) => {
    const from = header.length + index;
    return {from, to: from + digits.length, filler: '0'};
  });
}

/**
 * Blanks where an MP4 or MOV was filmed, in place, and changes no other byte. Give it the chunks in
 * order, each running on for BOX_GLIMPSE_BYTES into the next.
 */
export function videoLocationEraser() {
  const blanks: Blank[] = [];
  let boxAt = 0;

  function passBox(box: Buffer) {
    const type = box.toString('latin1', 4, 8);
    const hasLongSize = box.readUInt32BE(0) === 1;
    const size = box.readUInt32BE(hasLongSize ? 12 : 0);
    if (CONTAINERS.includes(type)) {
      // MP4's "meta" starts with a version, and QuickTime's does not.
      const hasVersion = type === 'meta' && box.readUInt32BE(8) === 0;
      boxAt += hasLongSize ? 16 : hasVersion ? 12 : 8;
      return;
    }
    for (const {from, to, filler} of blanksIn(box.toString('latin1', 0, size), type, size)) {
      blanks.push({from: boxAt + from, to: boxAt + to, filler});
    }
    // QuickTime may close a list with four zeros. Otherwise such a size means "to the end".
    const closesList = size === 0 && /^\w{4}$/.test(box.toString('latin1', 8, 12));
    boxAt += closesList ? 4 : size || Infinity;
  }

  return (bytes: Uint8Array, start: number) => {
    while (boxAt + 16 <= start + bytes.length && boxAt < start + CHUNK_BYTES) {
      passBox(Buffer.from(bytes.subarray(boxAt - start, boxAt - start + BOX_GLIMPSE_BYTES)));
    }
    for (const {from, to, filler} of blanks.filter(blank => blank.to > start)) {
      bytes.fill(filler.charCodeAt(0), Math.max(0, from - start), to - start);
    }
  };
}
