import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, type TintName} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Tappable} from './Tappable';
import {useLargeText} from './useLargeText';

interface Props {
  title: string;
  detail?: string | null;
  detailTint?: TintName;
  /** A picture. It gives way to large text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  state?: string;
  onPress?(): void;
}

export function ListRow({title, detail, detailTint, leading, trailing, state, onPress}: Props) {
  const isCramped = useLargeText();
  const content = (
    <Row gap={isCramped ? 'xs' : 'm'} style={styles.row}>
      {!isCramped && leading}
      <Column grow gap="none">
        <AppText variant="label">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" color="textMuted" tint={detailTint}>
            {detail}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Row>
  );
  return onPress ? (
    <Tappable name={[title, detail, state].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({row: {paddingVertical: space.xs}});
