import {cleanUp, type Stop} from '@rallykin/core';
import type {Account} from '../account/account';
import {network} from '../backend/network';
import {PlainProblem, Refusal, wasDenied} from '../backend/problems';
import {deleteUnusedFiles, tidyLater, uploadFile} from '../files/fileRecords';
import {deliverEntry, deliverLog} from '../journal/journalWrites';
import {deliverExercise} from '../library/exercises';
import {deliverMessage} from '../messages/sending';
import type {Courier, Job, Unsent} from './Outbox';

const deliveries = {
  log: deliverLog,
  entry: deliverEntry,
  exercise: deliverExercise,
  message: deliverMessage,
  tidying: deleteUnusedFiles,
};

const REFUSED = 'It was refused. Check your phone’s date, and that you are still in the team.';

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
        await tidyLater(currentAccount(), job.dropped);
      }
    } catch (error) {
      throw wasDenied(error) ? new Refusal(REFUSED) : error;
    }
  };

export function startDeliveries(currentAccount: () => Account): Stop {
  const {outbox} = currentAccount();
  const stops = [
    outbox.deliverWith(courierFor(currentAccount)),
    network.subscribe(() => outbox.retry()),
  ];
  return () => cleanUp(...stops);
}

/** Once its files are up, a job's write may be on its way, and nothing can call it back. */
export const canCancel = ({refusal, problem, files, progress = 0}: Unsent) =>
  Boolean(refusal ?? problem) || (files.length > 0 && progress < 1);

export async function cancelJob(account: Account, {id}: Job) {
  const job = account.outbox.get().jobs.find(one => one.id === id);
  if (!job || !canCancel(job)) {
    throw new PlainProblem('Too late. It is already on its way.');
  }
  await account.outbox.discard(job);
  await tidyLater(account, job.files);
}
