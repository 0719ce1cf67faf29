import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {AppText, CountDot, Icon, Row, Tappable} from '../components';
import {useUnreadCount} from '../context/Inbox';
import {radius, space, themedStyles} from '../theme';
import type {TabRoutes} from '../types/routes';

const tabs = {
  Patients: {label: 'Patients', icon: 'people'},
  Library: {label: 'Library', icon: 'library'},
  Today: {label: 'Today', icon: 'sunny'},
  Journal: {label: 'Journal', icon: 'book'},
  Team: {label: 'Team', icon: 'people'},
  Messages: {label: 'Messages', icon: 'chatbubbles'},
  ProfileTab: {label: 'Profile', icon: 'person-circle'},
} as const satisfies Record<keyof TabRoutes, object>;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  if (useKeyboardState(({isVisible}) => isVisible)) {
    return null;
  }
  const clearOfEdges = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Row role="tablist" gap="none" style={[styles.bar, clearOfEdges]}>
      {state.routes.map((route, index) => {
        const {label, icon} = tabs[route.name as keyof TabRoutes];
        const unread = route.name === 'Messages' ? unreadCount : 0;
        const selected = index === state.index;
        const color = selected ? 'link' : 'textMuted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            name={label}
            accessibilityHint={unread > 0 ? `${unread} unread` : undefined}
            aria-selected={selected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={selected ? icon : `${icon}-outline`} color={color} />
              <CountDot count={unread} />
            </View>
            <AppText
              color={color}
              bold={selected}
              maxFontSizeMultiplier={1.15}
              style={styles.label}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider},
  tab: {flex: 1, alignItems: 'center', paddingTop: space.s, paddingBottom: space.xs},
  pill: {width: 60, paddingVertical: space.xs, alignItems: 'center', borderRadius: radius.large},
  selected: {backgroundColor: colors.inset},
  label: {fontSize: 14},
}));
