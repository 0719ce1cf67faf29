import type {ComponentProps, ReactNode} from 'react';
import {kindOf, sizeInWords, type FileSecret} from '@rallykin/core';
import {radius, space, themedStyles} from '../../theme';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Column} from '../Stack';
import {Tappable} from '../Tappable';

export const fileLooks = {
  image: {label: 'Photo', icon: 'image'},
  video: {label: 'Video', icon: 'play-circle'},
  pdf: {label: 'PDF', icon: 'document-text'},
} as const;

interface Props extends Pick<ComponentProps<typeof ListRow>, 'onPress'> {
  /** Null while this phone lacks its key. */
  file: FileSecret | null;
  /** Says why it is locked. */
  locked?: string;
  onRemove?(): void;
  children?: ReactNode;
}

export function FileRow({file, locked, onRemove, onPress, children}: Props) {
  const styles = useStyles();
  const look = file && fileLooks[kindOf(file.mime)];
  const title = file?.name ?? 'Locked file';
  return (
    <Column gap="s" style={styles.row}>
      <ListRow
        leading={<Icon name={look?.icon ?? 'lock-closed'} size={32} />}
        title={title}
        detail={look ? `${look.label} · ${sizeInWords(file.sizeBytes)}` : locked}
        onPress={onPress}
        trailing={
          onRemove && (
            <Tappable name={`Remove ${title}`} onPress={onRemove} style={styles.remove}>
              <Icon name="close-circle" size={28} />
            </Tappable>
          )
        }
      />
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.medium,
    backgroundColor: colors.inset,
  },
  remove: {alignItems: 'center'},
}));
