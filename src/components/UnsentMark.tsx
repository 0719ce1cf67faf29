import {useState} from 'react';
import {useAccount, useUnsent} from '../context/Account';
import {canCancel, cancelJob} from '../services/offline/courier';
import {Badge} from './Badge';
import {Button} from './Button';
import {Callout} from './Callout';
import {ConfirmDialog} from './Dialog';
import {ProgressBar} from './ProgressBar';
import {Column} from './Stack';

/** Says that a record is still in the outbox, and why. It draws nothing once the server has it. */
export function UnsentMark({id, label = 'Pending'}: {id: string; label?: string}) {
  const account = useAccount();
  const job = useUnsent().find(one => one.id === id);
  const [discarding, setDiscarding] = useState(false);
  if (!job) {
    return null;
  }
  const reason = job.refusal ?? job.problem;
  const hasFiles = job.files.length > 0;
  return (
    <Column gap="s">
      {reason ? (
        <Callout tone="warning" text={`Not sent. ${reason}`}>
          <Button
            label="Retry"
            icon="refresh"
            kind="outlined"
            onPress={() => account.outbox.retry(job)}
          />
        </Callout>
      ) : (
        <Badge icon="time" tint="warning" label={label} />
      )}
      {hasFiles && !reason && <ProgressBar label="Upload" share={job.progress ?? 0} />}
      {canCancel(job) && (
        <Button label="Cancel sending" kind="plain" onPress={() => setDiscarding(true)} />
      )}
      {discarding && (
        <ConfirmDialog
          title="Cancel sending?"
          text="What has not been sent is deleted from this phone."
          confirmLabel="Yes, delete it"
          cancelLabel="Keep it"
          onConfirm={() => cancelJob(account, job)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Column>
  );
}
