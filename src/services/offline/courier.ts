import {cleanUp, type Stop} from '@rallykin/core';
import {onResume} from '../../utils/appState';
import {unawaited} from '../../utils/inTurn';
import type {Account} from '../account/account';
import {network} from '../backend/network';
import {Refusal, wasDenied} from '../backend/problems';
import {deleteIfUnused, uploadFile} from '../files/fileRecords';
import {deliverEntry, deliverLog} from '../journal/journalWrites';
import {deliverExercise} from '../library/exercises';
import {deliverMessage} from '../messages/sending';
import type {Courier, Job} from './Outbox';

const deliveries = {
  log: deliverLog,
  entry: deliverEntry,
  exercise: deliverExercise,
  message: deliverMessage,
};

const courierFor =
  (currentAccount: () => Account): Courier =>
  async (job, {signal, onProgress}) => {
    try {
      for (const [index, file] of job.files.entries()) {
        const ofAllFiles = (share: number) => onProgress((index + share) / job.files.length);
        await uploadFile(currentAccount(), file, {signal, onProgress: ofAllFiles});
      }
      if (!signal.aborted) {
        await deliveries[job.kind](currentAccount(), job);
        unawaited(deleteIfUnused(currentAccount(), job.dropped));
      }
    } catch (error) {
      throw wasDenied(error)
        ? new Refusal('This was refused. You may have left the team, or it has closed.')
        : error;
    }
  };

export function startDeliveries(currentAccount: () => Account): Stop {
  const {outbox} = currentAccount();
  const retry = () => outbox.retry();
  const stops = [
    outbox.deliverWith(courierFor(currentAccount)),
    network.subscribe(retry),
    onResume(retry),
  ];
  return () => cleanUp(...stops);
}

export async function cancelJob(account: Account, job: Job) {
  await account.outbox.discard(job);
  unawaited(deleteIfUnused(account, job.files));
}
