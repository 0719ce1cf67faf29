import {envelope, EPOCH, KEY_ID, MEMBERS, message, OLD_KEY_ID} from '../world';
import {envelopeFlaws, NOBODY, NOW, sets, setsOnlyFlawless} from './attempts';

const NEW_KEY_ID = 'c'.repeat(32);
const envelopeAt = (conversation, owner, me) => [
  `conversations/${conversation}/keys/${owner}_${NEW_KEY_ID}`,
  envelope(me, {keyId: NEW_KEY_ID}),
];
setsOnlyFlawless('add to keys', MEMBERS, me => envelopeAt('team', me, me), envelopeFlaws);
sets('take another’s id in keys', ['slt'], me => envelopeAt('team', 'slt', me));
sets('add keys to a direct conversation', ['physio', 'patient'], me =>
  envelopeAt('direct', me, me),
);
sets('replace one of keys', NOBODY, me => [
  `conversations/team/keys/${me}_${KEY_ID}`,
  envelope(me),
]);

const messageAt = (conversation, id, senderId) => [
  `conversations/${conversation}/messages/${id}`,
  message(senderId, {id, createdAt: NOW}),
];
setsOnlyFlawless('add to messages', MEMBERS, me => messageAt('team', `${me}_new`, me), [
  {text: 'plain'},
  {createdAt: 9e12},
  {keyId: OLD_KEY_ID},
  {keyId: OLD_KEY_ID, epoch: EPOCH - 1},
  {ciphertext: 'x'.repeat(40_001)},
]);
sets('send messages in another’s name', ['physio'], me => messageAt('team', `${me}_new`, 'physio'));
sets('take another’s id in messages', ['slt'], me => messageAt('team', 'slt_new', me));
sets('replace one of messages', NOBODY, me => messageAt('team', 'physio_old', me));
sets('send messages to a closed team', NOBODY, me => messageAt('closed', `${me}_new`, me));
