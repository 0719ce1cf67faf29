import {firstName, type TeamMember} from '@rallykin/core';
import {AppText, Badge, Button, Callout, CodeBox} from '../../components';
import {useAccount} from '../../context/Account';
import {useStore} from '../../context/hooks';
import {safetyCode} from '../../services/keys/safetyCode';

export function SafetyCode({member}: {member: TeamMember}) {
  const {user, pins} = useAccount();
  useStore(pins);
  const groups = safetyCode({userId: user.id, publicKey: user.publicKey}, member);
  return (
    <>
      <AppText>
        {firstName(member.displayName)} should see the same numbers. Compare them in person or by
        telephone.
      </AppText>
      <CodeBox testID="safetyCode" groups={groups} />
      {pins.trustIn(member) === 'compared' ? (
        <Badge label="Compared" icon="shield-checkmark" tint="success" centred />
      ) : (
        <Button
          label="The numbers match"
          icon="shield-checkmark"
          kind="outlined"
          onPress={() => pins.accept(member, {compared: true})}
        />
      )}
    </>
  );
}

/** One notice for each of these people whose key has changed, until it is acknowledged. */
export function KeyNotices({members}: {members: TeamMember[]}) {
  const {pins} = useAccount();
  useStore(pins);
  return members.map(member => {
    const trust = pins.trustIn(member);
    const news = `${firstName(member.displayName)} has a new phone.`;
    const isBlocked = trust === 'blocked';
    return (
      (isBlocked || trust === 'changed') && (
        <Callout
          key={member.userId}
          icon="phone-portrait"
          tone={isBlocked ? 'warning' : 'info'}
          text={
            isBlocked
              ? `${news} Nothing goes to it until you have checked that it is theirs.`
              : news
          }>
          <Button
            label={isBlocked ? 'I have checked' : 'OK'}
            kind="outlined"
            onPress={() => pins.accept(member, {compared: false})}
          />
        </Callout>
      )
    );
  });
}
