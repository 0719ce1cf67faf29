import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {CallCard} from '@rallykin/core';
import {AppText, Avatar, Icon, Row, useAnnouncement} from '../../components';
import {useAdapters} from '../../context/Adapters';
import {LookScope, radius, space, themedStyles, useLook} from '../../theme';
import type {PersonMedia} from '../../types/call';
import {LEAST_PICTURE_HEIGHT} from './CallLayout';
import {cardLooks} from './callWords';

export function ShownCard({card, large, from}: {card: CallCard; large?: boolean; from?: string}) {
  const styles = useStyles();
  const {label, says, icon, tint} = cardLooks[card];
  const backgroundColor = useLook().tints[tint].soft;
  return (
    <Row
      gap={large ? 's' : 'xs'}
      style={[styles.card, large && styles.largeCard, {backgroundColor}]}>
      <Icon name={icon} tint={tint} size={large ? 32 : 20} />
      <AppText variant={large ? 'title' : 'label'} tint={tint} bold maxFontSizeMultiplier={1.2}>
        {from && `${from}: `}
        {large ? says : label}
      </AppText>
    </Row>
  );
}

export interface TileProps {
  name: string;
  caption: string;
  media?: PersonMedia;
  /** Covers the picture, such as "Reconnecting". */
  status?: string;
  large?: boolean;
  mirrored?: boolean;
  uncropped?: boolean;
  /** Lies over the whole tile. */
  children?: ReactNode;
}

export function Tile({
  name,
  caption,
  media,
  status,
  large,
  mirrored = false,
  uncropped,
  children,
}: TileProps) {
  const styles = useStyles();
  const {VideoView} = useAdapters().calls;
  // A camera that is off leaves its last frame behind, so the view has to go.
  const streamUrl = !status && media?.cameraOn && media.streamUrl;
  const muted = !status && media?.muted;
  const card = media?.card;
  const facts = [
    caption,
    status ?? (!streamUrl && 'camera off'),
    muted && 'muted',
    media?.speaking && 'speaking',
  ];
  useAnnouncement(status && `${caption}: ${status}`);
  return (
    <View testID="tile" style={[styles.tile, large && styles.largeTile]}>
      <View
        accessible
        role="img"
        aria-label={facts.filter(Boolean).join(', ')}
        style={styles.picture}>
        {streamUrl ? (
          <VideoView
            streamUrl={streamUrl}
            mirrored={mirrored}
            fit={uncropped ? 'contain' : 'cover'}
          />
        ) : (
          <>
            <Avatar name={name} size={large ? 80 : 44} />
            <AppText
              color={status ? 'warning' : 'textMuted'}
              maxFontSizeMultiplier={large ? 1.5 : 1}
              centred
              style={!large && styles.smallWords}>
              {status ?? 'Camera is off'}
            </AppText>
          </>
        )}
      </View>
      <View aria-hidden style={[styles.overlay, media?.speaking && styles.speaking]}>
        <LookScope scheme="light">
          {card ? <ShownCard card={card} large={large} /> : <View />}
        </LookScope>
        <Row gap="xs" style={styles.caption}>
          {muted && <Icon name="mic-off" color="danger" size={18} />}
          {large && media?.speaking && <Icon name="volume-high" size={18} />}
          <AppText variant="small" bold numberOfLines={1}>
            {caption}
          </AppText>
        </Row>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tile: {flex: 1, borderRadius: radius.large, overflow: 'hidden', backgroundColor: colors.card},
  largeTile: {minHeight: LEAST_PICTURE_HEIGHT},
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.xxl,
  },
  smallWords: {fontSize: 14, lineHeight: 18},
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.large,
    borderWidth: 3,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  speaking: {borderColor: colors.link},
  caption: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  card: {
    alignSelf: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    padding: space.s,
    borderRadius: radius.medium,
  },
  largeCard: {marginTop: space.xs, paddingHorizontal: space.l},
}));
