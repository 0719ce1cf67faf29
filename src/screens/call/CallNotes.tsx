import {firstName, listInWords} from '@rallykin/core';
import {Button, Callout, useAnnouncement} from '../../components';
import {useUnhurried} from '../../context/hooks';
import {isCutOff, type CallPerson} from '../../services/calls/callPeople';
import type {CallVisit} from '../../services/calls/CallVisit';
import {LookScope} from '../../theme';
import {KeyNotices} from '../team/SafetyCode';
import {cardLooks, membersOf} from './callWords';
import {ShownCard} from './Tile';

const nameOf = ({member}: CallPerson) => firstName(member.displayName);

/** Speaks a person's card, and shows it if they have no tile to show it on. */
function CardNote({person, hasTile}: {person: CallPerson; hasTile: boolean}) {
  const card = person.media?.card;
  useAnnouncement(card && `${nameOf(person)} says: ${cardLooks[card].says}`);
  return (
    card &&
    !hasTile && (
      <LookScope scheme="light">
        <ShownCard card={card} from={nameOf(person)} />
      </LookScope>
    )
  );
}

/** All that the tiles cannot show: who is off screen, who is cut off, and whose key changed. */
export function CallNotes({visit}: {visit: CallVisit}) {
  const {people, seating} = useUnhurried(visit.room);
  const cutOff = people.filter(isCutOff).map(nameOf);
  const offScreen = seating.offScreen.map(
    person => nameOf(person) + (person.media?.speaking ? ' (speaking)' : ''),
  );
  return (
    <>
      {offScreen.length > 0 && (
        <Button
          label={`Also here: ${offScreen.join(', ')}`}
          icon="people"
          kind="plain"
          onPress={visit.room.turnPage}
        />
      )}
      {people.map(person => (
        <CardNote
          key={person.member.userId}
          person={person}
          hasTile={!seating.offScreen.includes(person)}
        />
      ))}
      {cutOff.length > 0 && (
        <Callout tone="warning" text={`You cannot see or hear ${listInWords(cutOff)}.`}>
          <Button label="Rejoin" icon="refresh" kind="outlined" onPress={visit.retry} />
        </Callout>
      )}
      <KeyNotices members={membersOf(people)} />
    </>
  );
}
