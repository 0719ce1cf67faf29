import {Image, StyleSheet} from 'react-native';
import {BackBar, Button, Column, ScreenFrame} from '../../components';
import {LookScope, space} from '../../theme';
import type {RouteProps} from '../../types/routes';

/** The decrypted copy belongs to the screen beneath, which outlives this one. */
export const Photo = ({navigation, route}: RouteProps<'Photo'>) => (
  <LookScope scheme="dark">
    <ScreenFrame header={<BackBar title="Photo" />} headerGround="page">
      <Image source={route.params} resizeMode="contain" style={styles.photo} />
      <Column style={styles.actions}>
        <Button label="Close" onPress={navigation.goBack} />
      </Column>
    </ScreenFrame>
  </LookScope>
);

const styles = StyleSheet.create({photo: {flex: 1}, actions: {padding: space.l}});
