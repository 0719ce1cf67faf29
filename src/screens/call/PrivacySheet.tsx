import {useState} from 'react';
import {AppText, Button, Dialog, Point} from '../../components';
import type {CallPerson} from '../../services/calls/callPeople';
import {SafetyCode} from '../team/SafetyCode';
import {PersonRow} from './Waiting';

/** What the encryption does, everyone in the conversation, and their safety codes. */
export function PrivacySheet({people, onClose}: {people: CallPerson[]; onClose(): void}) {
  const [chosenId, choose] = useState<string>();
  const chosen = people.find(({member}) => member.userId === chosenId)?.member;
  const goBack = chosen ? () => choose(undefined) : onClose;
  return (
    <Dialog title={chosen ? 'Safety code' : 'This call is private'} onClose={goBack}>
      {chosen ? (
        <SafetyCode member={chosen} />
      ) : (
        <>
          <Point
            icon="lock-closed"
            tint="success"
            text="Only the phones in this call can unlock its picture and sound."
          />
          <Point icon="eye" text="Your clinic’s server knows who called, and when." />
          <AppText>
            To make sure of someone’s phone, tap their name and compare safety codes.
          </AppText>
          {people.map(person => (
            <PersonRow
              key={person.member.userId}
              person={person}
              onPress={() => choose(person.member.userId)}
            />
          ))}
        </>
      )}
      <Button label={chosen ? 'Back' : 'Close'} onPress={goBack} />
    </Dialog>
  );
}
