import type {Attachment} from '@rallykin/core';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {unwrapFile} from '../../services/files/attachments';
import {liveGrants} from '../../services/files/teamFiles';
import {FileView} from './FileView';

/** The files of a program item or a journal entry. */
export function TeamFiles({teamId, attachments}: {teamId: string; attachments: Attachment[]}) {
  const account = useAccount();
  const grants = useLive(liveGrants(teamId)).value;
  return attachments.map(one => <FileView key={one.id} file={unwrapFile(account, one, grants)} />);
}
