import {useState} from 'react';
import {ConfirmDialog} from '../../components';
import {useUnhurried} from '../../context/hooks';
import {isHere} from '../../services/calls/callPeople';
import type {CallVisit} from '../../services/calls/CallVisit';
import {CallHeader} from './CallHeader';
import {CallLayout} from './CallLayout';
import {CallNotes} from './CallNotes';
import {CardButtons} from './CardButtons';
import {DeviceControls} from './DeviceControls';
import {PrivacySheet} from './PrivacySheet';
import {Stage} from './Stage';
import {useHardwareBack} from './useHardwareBack';

export function InCall({visit}: {visit: CallVisit}) {
  const {people} = useUnhurried(visit.room);
  const [dialog, setDialog] = useState<'privacy' | 'end' | null>(null);
  const askToEnd = () => setDialog('end');
  const closeDialog = () => setDialog(null);
  const headcount = people.filter(isHere).length + 1;
  useHardwareBack(askToEnd);
  return (
    <>
      <CallLayout
        header={
          <CallHeader
            title={visit.target.title}
            headcount={headcount}
            joinedAt={visit.joinedAt}
            onPrivacy={() => setDialog('privacy')}
            onEnd={askToEnd}
          />
        }
        stage={<Stage visit={visit} />}>
        <CallNotes visit={visit} />
        <CardButtons onShow={card => visit.transport.showCard(card)} />
        <DeviceControls hardware={visit.hardware} />
      </CallLayout>
      {dialog === 'privacy' && <PrivacySheet people={people} onClose={closeDialog} />}
      {dialog === 'end' && (
        <ConfirmDialog
          title="End your call?"
          text={
            headcount > 2
              ? 'The others can carry on without you.'
              : 'Your camera and microphone will turn off.'
          }
          icon="call"
          confirmLabel="Yes, end"
          cancelLabel="Stay"
          onConfirm={visit.leave}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
