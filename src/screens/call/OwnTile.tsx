import {useAccount} from '../../context/Account';
import {useUnhurried, useStoreField} from '../../context/hooks';
import type {CallHardware} from '../../services/calls/CallHardware';
import {Tile, type TileProps} from './Tile';

export function OwnTile({
  hardware,
  ...tile
}: {hardware: CallHardware} & Pick<TileProps, 'large' | 'uncropped'>) {
  const media = useUnhurried(hardware.transport.media);
  const isStarting = useStoreField(hardware.access, 'step') === 'checking';
  return (
    <Tile
      name={useAccount().user.displayName}
      caption="You"
      media={media}
      mirrored={media.frontCamera}
      status={isStarting ? 'Starting camera' : undefined}
      {...tile}
    />
  );
}
