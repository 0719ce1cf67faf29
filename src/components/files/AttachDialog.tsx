import {useEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {FileSecret} from '@rallykin/core';
import {useAccount} from '../../context/Account';
import {useAction, useLive} from '../../context/hooks';
import {pickFile, type FileSource} from '../../services/files/pickFile';
import {liveBackups, savedRecoveryCode} from '../../services/keys/recovery';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Problem} from '../Callout';
import {Dialog} from '../Dialog';
import {NotLoaded} from '../Loaded';
import {ProgressBar} from '../ProgressBar';

const sourceLooks = {
  photo: {label: 'Photo', icon: 'image'},
  video: {label: 'Video', icon: 'film'},
  document: {label: 'Document', icon: 'document-text'},
} as const;

interface Props {
  sources?: FileSource[];
  onSealed(file: FileSecret): void;
  onClose(): void;
}

interface SourcesProps extends Props {
  onPicking(isPicking: boolean): void;
}

function Sources({
  sources = ['photo', 'video', 'document'],
  onSealed,
  onClose,
  onPicking,
}: SourcesProps) {
  const {vault} = useAccount();
  const [progress, setProgress] = useState(0);
  const [signal] = useState({aborted: false});
  useEffect(() => {
    signal.aborted = false;
    return () => {
      signal.aborted = true;
    };
  }, [signal]);
  const attach = useAction(async (source: FileSource) => {
    onPicking(true);
    const picked = await pickFile(source).finally(() => onPicking(false));
    if (picked) {
      onSealed(await vault.seal(picked, {signal, onProgress: setProgress}));
      onClose();
    }
  });
  return (
    <>
      <AppText>Up to 50 MB. It is encrypted before it leaves this phone.</AppText>
      <Problem text={attach.problem} />
      {attach.busy ? (
        <ProgressBar label="Encrypting" share={progress} />
      ) : (
        sources.map(source => (
          <Button
            key={source}
            {...sourceLooks[source]}
            kind="outlined"
            onPress={() => attach.run(source)}
          />
        ))
      )}
    </>
  );
}

// A lost phone must not lose a library, so a therapist saves a recovery code before any upload.
function TherapistSources(props: SourcesProps) {
  const navigation = useNavigation();
  const account = useAccount();
  const backups = useLive(liveBackups(account.user.id));
  if (!backups.value) {
    return <NotLoaded {...backups} />;
  }
  return savedRecoveryCode(account, backups.value) ? (
    <Sources {...props} />
  ) : (
    <>
      <AppText>
        First save your recovery code. Without it, losing this phone would lose your files.
      </AppText>
      <Button
        label="Get my recovery code"
        icon="key"
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </>
  );
}

/** Picks a file, and hands it over encrypted. */
export function AttachDialog(props: Props) {
  const [isPicking, onPicking] = useState(false);
  const Content = useAccount().user.role === 'therapist' ? TherapistSources : Sources;
  return (
    <Dialog title="Add a file" onClose={props.onClose} holdsPicker={isPicking}>
      <Content {...props} onPicking={onPicking} />
      <Button label="Cancel" kind="plain" onPress={props.onClose} />
    </Dialog>
  );
}
