import {MEMBERS, participant, signal} from '../world';
import {NOBODY, NOW, sets, setsOnlyFlawless, updates} from './attempts';

const entering = (call, id) => [
  `callSessions/${call}/participants/${id}`,
  participant(id, {instance: 'new', offeredTo: ['i'], enteredAt: NOW, seenAt: NOW}),
];
setsOnlyFlawless('enter participants', MEMBERS, me => entering('call', me), [
  {userId: 'nobody'},
  {state: 'host'},
  {seenAt: 9e12},
  {joinedAt: 1},
  {offeredTo: [...'0123456789']},
]);
updates(
  'callSessions/call/participants/patient',
  {state: 'declined', instance: 'tablet', enteredAt: NOW, seenAt: NOW},
  NOBODY,
);
sets('enter participants as another', ['patient'], () => entering('call', 'patient'));
sets('enter participants of a direct call', ['physio', 'patient'], me => entering('direct', me));
sets('enter participants of an ended call', NOBODY, me => entering('ended', me));
updates(
  'callSessions/call/participants/patient',
  {state: 'joined', instance: 'i', joinedAt: NOW, seenAt: NOW},
  ['patient'],
);
updates(
  'callSessions/call/participants/patient',
  {state: 'left', instance: 'earlier', seenAt: NOW},
  NOBODY,
);

const signalAt = (call, owner, from) => [`callSessions/${call}/signals/${owner}_i_9`, signal(from)];
setsOnlyFlawless('add to signals', MEMBERS, me => signalAt('call', me, me), [
  {sdp: 'v=0'},
  {to: 'removed'},
  {ciphertext: 'x'.repeat(65_537)},
]);
sets('send signals in another’s name', ['physio'], me => signalAt('call', me, 'physio'));
sets('take another’s id in signals', ['slt'], me => signalAt('call', 'slt', me));
sets('send signals in a direct call', ['physio', 'patient'], me => signalAt('direct', me, me));
sets('replace one of signals', NOBODY, me => ['callSessions/call/signals/physio_1', signal(me)]);
