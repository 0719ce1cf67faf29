import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScreenFrame, TextGrowthLimit} from '../../components';
import {space, type ColorName} from '../../theme';

export const LEAST_PICTURE_HEIGHT = 140;

export function useIsLandscape() {
  const {width, height} = useWindowDimensions();
  return width > height;
}

interface Props {
  ground?: ColorName;
  header: ReactNode;
  stage: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** Upright, the controls are under the pictures. On its side, the pictures get the whole height. */
function Arrangement({ground = 'page', header, stage, children}: Props) {
  return useIsLandscape() ? (
    <ScreenFrame ground={ground} headerGround={ground}>
      <View style={styles.sideBySide}>
        <View style={styles.wideStage}>{stage}</View>
        <View style={styles.side}>
          {header}
          <ScrollView contentContainerStyle={styles.controls}>{children}</ScrollView>
        </View>
      </View>
    </ScreenFrame>
  ) : (
    <ScreenFrame ground={ground} headerGround={ground} header={header}>
      <ScrollView style={styles.above} contentContainerStyle={styles.stage} bounces={false}>
        {stage}
      </ScrollView>
      <ScrollView style={styles.below} contentContainerStyle={styles.controls} bounces={false}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const CallLayout = (props: Props) => (
  <TextGrowthLimit value={useWindowDimensions().width < 380 ? 1.1 : 1.25}>
    <Arrangement {...props} />
  </TextGrowthLimit>
);

const styles = StyleSheet.create({
  sideBySide: {flex: 1, flexDirection: 'row'},
  wideStage: {flex: 1, padding: space.s, paddingRight: 0},
  side: {width: 344, maxWidth: '55%'},
  // On a short screen the pictures give way first, so that the controls stay in reach.
  above: {flexGrow: 1, flexShrink: 0, flexBasis: LEAST_PICTURE_HEIGHT, marginBottom: space.s},
  below: {flexGrow: 0},
  stage: {flexGrow: 1, paddingHorizontal: space.m},
  controls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.s,
    padding: space.m,
    paddingTop: 0,
  },
});
