import type {ReactNode} from 'react';
import {AppText, BackBar, Button, Column, Heading} from '../../components';
import {useUnhurried} from '../../context/hooks';
import type {CallHardware} from '../../services/calls/CallHardware';
import {isHere, type CallPerson} from '../../services/calls/callPeople';
import type {CallVisit} from '../../services/calls/CallVisit';
import {KeyNotices} from '../team/SafetyCode';
import {CallLayout} from './CallLayout';
import {membersOf, namesOf, standingWords, whoIs} from './callWords';
import {DeviceControls} from './DeviceControls';
import {OwnTile} from './OwnTile';
import {SoundMeter} from './SoundMeter';
import {useHardwareBack} from './useHardwareBack';

interface MirrorProps {
  hardware: CallHardware;
  title: string;
  headline: string;
  reassurance: string;
  onBack(): void;
  children: ReactNode;
}

/** One's own picture and controls, before anyone else can see them. */
export function Mirror({hardware, title, headline, reassurance, onBack, children}: MirrorProps) {
  useHardwareBack(onBack);
  return (
    <CallLayout
      header={<BackBar title={title} onBack={onBack} />}
      stage={
        <>
          <OwnTile hardware={hardware} large />
          <SoundMeter transport={hardware.transport} />
        </>
      }>
      <Column gap="none">
        <Heading centred>{headline}</Heading>
        <AppText color="textMuted" centred>
          {reassurance}
        </AppText>
      </Column>
      <DeviceControls hardware={hardware} />
      {children}
    </CallLayout>
  );
}

function headlineFor(people: CallPerson[]) {
  const here = people.filter(isHere);
  const waiting = here.filter(({standing}) => standing !== 'gettingReady');
  const ringing = people.filter(({standing}) => standing === 'ringing');
  if (waiting.length > 0) {
    return whoIs(membersOf(waiting), 'waiting');
  }
  if (here.length > 0) {
    return whoIs(membersOf(here), 'getting ready');
  }
  if (ringing.length > 0) {
    return `Ringing ${namesOf(membersOf(ringing))}`;
  }
  if (people.length === 1) {
    return `${namesOf(membersOf(people))}: ${standingWords[people[0]!.standing]}`;
  }
  return people.length === 0 ? 'Starting the call' : 'Nobody else is here';
}

export function Preview({visit}: {visit: CallVisit}) {
  const {people} = useUnhurried(visit.room);
  return (
    <Mirror
      hardware={visit.hardware}
      title={visit.target.title}
      headline={headlineFor(people)}
      reassurance="They cannot see or hear you yet"
      onBack={visit.leave}>
      <KeyNotices members={membersOf(people)} />
      <Button label="Join" icon="videocam" shape="tall" onPress={visit.join} />
    </Mirror>
  );
}
