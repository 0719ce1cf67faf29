import {StyleSheet} from 'react-native';
import {AppText, BrandMark, Column, Heading} from '../../components';
import {space} from '../../theme';

export const Brandplate = () => (
  <Column centred gap="xs" style={styles.plate}>
    <BrandMark size={76} />
    <Heading variant="hero" color="onBrand">
      Rallykin
    </Heading>
    <AppText variant="label" color="onBrand" centred>
      Your rehab team, together
    </AppText>
  </Column>
);

const styles = StyleSheet.create({
  plate: {flexGrow: 1, justifyContent: 'center', paddingVertical: space.s},
});
