import {Buffer} from 'buffer';
import nacl from 'tweetnacl';
import {toJsonBytes} from '../../utils/bytes';

const GROUPS_PER_PERSON = 6;

interface KeyHolder {
  userId: string;
  publicKey: string;
}

function digitsFor({userId, publicKey}: KeyHolder) {
  const hash = Buffer.from(nacl.hash(toJsonBytes(['rallykin safety code', 1, userId, publicKey])));
  return Array.from({length: GROUPS_PER_PERSON}, (_, group) =>
    String(hash.readUInt32BE(group * 4) % 10_000).padStart(4, '0'),
  );
}

/**
 * Twelve groups of four digits, the same on both phones. Each key has its own half (80 bits): one
 * hash over both would let a go-between, who picks both keys, search for a collision instead.
 */
export const safetyCode = (one: KeyHolder, other: KeyHolder) =>
  (one.userId < other.userId ? [one, other] : [other, one]).flatMap(digitsFor);
