import type {ReactNode} from 'react';
import {FlatList, useWindowDimensions, View, type FlatListProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../context/hooks';
import {readableColumn, space, themedStyles, useLook, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PullToRefresh} from './PullToRefresh';
import {Column, Row} from './Stack';

interface FrameProps {
  header?: ReactNode;
  ground?: ColorName;
  headerGround?: ColorName;
  children?: ReactNode;
}

/** A screen's ground, header and safe area, and its "Offline" strip. It does not scroll. */
export function ScreenFrame({
  header,
  ground = 'page',
  headerGround = 'brand',
  children,
}: FrameProps) {
  const styles = useStyles();
  const {colors} = useLook();
  const {top, left, right, bottom} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  return (
    <View style={[styles.fill, {backgroundColor: colors[ground]}]}>
      <View style={[sides, {paddingTop: top, backgroundColor: colors[headerGround]}]}>
        {header}
      </View>
      {!useOnline() && (
        <Row gap="s" role="status" style={styles.offline}>
          <Icon name="cloud-offline" color="warning" size={20} />
          <AppText variant="small" color="warning" bold>
            Offline
          </AppText>
        </Row>
      )}
      <View style={[styles.fill, sides, {paddingBottom: bottom}]}>{children}</View>
    </View>
  );
}

interface Props extends FrameProps {
  /** Edge to edge, above the content. */
  hero?: ReactNode;
  /** The main actions. They sit low, and scroll with the rest when room is short. */
  actions?: ReactNode;
  /** Keeps them in view under long content, where the screen is tall enough. */
  pinActions?: boolean;
  pullsToRefresh?: boolean;
}

export function Screen({hero, actions, pinActions, pullsToRefresh, children, ...frame}: Props) {
  const {height, fontScale} = useWindowDimensions();
  const isPinned = pinActions && height / fontScale > 560;
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <KeyboardAwareScrollView
        bottomOffset={2 * space.xxl}
        refreshControl={pullsToRefresh ? <PullToRefresh /> : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}>
        {hero}
        <Column style={styles.content}>
          {children}
          {actions && !isPinned && <Column style={styles.actions}>{actions}</Column>}
        </Column>
      </KeyboardAwareScrollView>
      {actions && isPinned && (
        <Column gap="s" style={styles.pinned}>
          {actions}
        </Column>
      )}
    </ScreenFrame>
  );
}

interface ListProps<T>
  extends
    Omit<Props, 'pinActions' | 'pullsToRefresh'>,
    Pick<FlatListProps<T>, 'onEndReached' | 'initialNumToRender'> {
  items: T[];
  rowFor(item: T): ReactNode;
}

/** A screen whose rows are drawn only as they come into view. Its children stand above them. */
export function ListScreen<T extends {id: string}>(props: ListProps<T>) {
  const {hero, items, rowFor, actions, onEndReached, initialNumToRender, children, ...frame} =
    props;
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={onEndReached}
        initialNumToRender={initialNumToRender}
        ListHeaderComponent={
          <>
            {hero}
            <Column style={[styles.content, styles.aboveRows]}>{children}</Column>
          </>
        }
        renderItem={({item}) => <View style={styles.listRow}>{rowFor(item)}</View>}
        ListFooterComponent={actions ? <Column style={styles.listRow}>{actions}</Column> : null}
        refreshControl={<PullToRefresh />}
      />
    </ScreenFrame>
  );
}

const useStyles = themedStyles(({colors}) => ({
  fill: {flex: 1},
  offline: {justifyContent: 'center', padding: space.s, backgroundColor: colors.warningSoft},
  scrolled: {flexGrow: 1},
  content: {...readableColumn, flexGrow: 1, padding: space.l},
  actions: {marginTop: 'auto', paddingTop: space.s},
  pinned: {...readableColumn, padding: space.l, paddingTop: space.s},
  aboveRows: {paddingBottom: space.m},
  listRow: {...readableColumn, paddingHorizontal: space.l, paddingBottom: space.m},
}));
