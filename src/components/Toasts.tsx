import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radius, softShadow, space, themedStyles} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Stack';

/** For news that is fine to miss. A failure belongs beside its button instead. */
export function toast(text: string) {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({type: 'news', text1: text});
}

function News({text}: {text?: string}) {
  return (
    <Row gap="s" style={useStyles().news}>
      <Icon name="information-circle" color="page" />
      <AppText variant="label" color="page">
        {text}
      </AppText>
    </Row>
  );
}

const kinds: ToastConfig = {news: ({text1, isVisible}) => isVisible && <News text={text1} />};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={kinds} type="news" topOffset={top + 80} visibilityTime={4000} />;
}

const useStyles = themedStyles(({colors}) => ({
  news: {
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.huge,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...softShadow,
  },
}));
