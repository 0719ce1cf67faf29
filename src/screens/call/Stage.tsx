import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {firstName, seatLabel, seatOf} from '@rallykin/core';
import {Tappable} from '../../components';
import {useUnhurried} from '../../context/hooks';
import type {CallPerson} from '../../services/calls/callPeople';
import type {CallVisit} from '../../services/calls/CallVisit';
import {space} from '../../theme';
import {useIsLandscape} from './CallLayout';
import {standingWords} from './callWords';
import {OwnTile} from './OwnTile';
import {Tile, type TileProps} from './Tile';
import {Waiting} from './Waiting';

function PersonTile({
  person,
  ...tile
}: {person: CallPerson} & Pick<TileProps, 'large' | 'children'>) {
  const {member, standing, media} = person;
  const name = firstName(member.displayName);
  return (
    <Tile
      name={member.displayName}
      caption={tile.large ? `${name} · ${seatLabel(seatOf(member))}` : name}
      media={media}
      status={standing === 'connected' ? undefined : standingWords[standing]}
      uncropped={member.memberRole === 'patient'}
      {...tile}
    />
  );
}

/** The pictures. None overlaps another, because Android draws overlapping video wrongly. */
export function Stage({visit}: {visit: CallVisit}) {
  const {people, seating} = useUnhurried(visit.room);
  const {large, small} = seating;
  const isLandscape = useIsLandscape();
  const height = useWindowDimensions().height < 700 ? 104 : 132;
  const smallTile = isLandscape ? styles.besideTile : [styles.belowTile, {height}];
  return (
    <View style={[styles.stage, isLandscape && styles.across]}>
      {large ? (
        <PersonTile key={large.member.userId} person={large} large />
      ) : (
        <Waiting people={people} />
      )}
      <View style={[styles.strip, isLandscape ? styles.beside : styles.across]}>
        {small.map(person => (
          <View key={person.member.userId} style={smallTile}>
            <PersonTile person={person}>
              {large?.member.memberRole !== 'patient' && (
                <Tappable
                  name={`Make ${firstName(person.member.displayName)} large`}
                  onPress={() => visit.room.enlarge(person.member.userId)}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </PersonTile>
          </View>
        ))}
        <View style={smallTile}>
          <OwnTile hardware={visit.hardware} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flexGrow: 1, gap: space.s},
  across: {flexDirection: 'row'},
  strip: {justifyContent: 'center', gap: space.s},
  beside: {width: 116},
  belowTile: {flex: 1, maxWidth: 120},
  besideTile: {flex: 1, maxHeight: 132},
});
