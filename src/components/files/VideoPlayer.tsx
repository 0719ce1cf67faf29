import {useRef, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import {palettes, radius} from '../../theme';
import {Button} from '../Button';
import {Problem} from '../Callout';
import {ProgressBar} from '../ProgressBar';
import {Column} from '../Stack';

/** With large buttons of its own, because the system's controls need a steady finger. */
export function VideoPlayer({uri}: {uri: string}) {
  const player = useRef<VideoRef>(null);
  const [playing, setPlaying] = useState(true);
  const [played, setPlayed] = useState(0);
  const [failed, setFailed] = useState(false);
  const isInFront = useIsFocused();
  const rewind = (andPlay: boolean) => {
    player.current?.seek(0);
    setPlaying(andPlay);
  };
  return failed ? (
    <Problem text="This phone cannot play this video." />
  ) : (
    <Column gap="s">
      <View style={styles.frame}>
        <Video
          ref={player}
          source={{uri}}
          paused={!playing || !isInFront}
          // Otherwise, on iOS, a paused player takes the microphone from a call above it.
          disableAudioSessionManagement={!isInFront}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          onProgress={({currentTime, seekableDuration}) =>
            setPlayed(currentTime / seekableDuration || 0)
          }
          onEnd={() => rewind(false)}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ProgressBar share={played} />
      <Button
        label={playing ? 'Pause video' : 'Play video'}
        icon={playing ? 'pause' : 'play'}
        onPress={() => setPlaying(!playing)}
      />
      <Button
        label="From the start"
        icon="play-skip-back"
        kind="outlined"
        onPress={() => rewind(true)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderRadius: radius.medium,
    overflow: 'hidden',
    backgroundColor: palettes.dark.page,
  },
});
