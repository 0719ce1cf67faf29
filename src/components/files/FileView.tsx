import {useCallback, useEffect, useRef, useState} from 'react';
import {viewDocument} from '@react-native-documents/viewer';
import {useNavigation} from '@react-navigation/native';
import {Image} from 'react-native';
import {kindOf, unawaited, type FileSecret} from '@rallykin/core';
import {useAccount} from '../../context/Account';
import {PlainProblem, sentenceFor} from '../../services/backend/problems';
import {remove} from '../../services/files/disk';
import {radius, themedStyles} from '../../theme';
import {Button} from '../Button';
import {Problem} from '../Callout';
import {ProgressBar} from '../ProgressBar';
import {Tappable} from '../Tappable';
import {FileRow} from './FileRow';
import {VideoPlayer} from './VideoPlayer';

interface Opening {
  progress?: number;
  uri?: string;
  problem?: string;
}

const showPdf = (uri: string, {mime, name}: FileSecret) =>
  viewDocument({uri, mimeType: mime, headerTitle: name}).catch(() => {
    throw new PlainProblem('This phone has no app that shows PDFs. Install one, then try again.');
  });

/** The decrypted copy lasts only until `close`, or until its view leaves the screen. */
function useDecryptedCopy(file: FileSecret) {
  const {vault} = useAccount();
  const [opening, setOpening] = useState<Opening>({});
  const discard = useRef(() => {});
  const close = useCallback(() => {
    discard.current();
    setOpening({});
  }, []);

  const open = useCallback(async () => {
    discard.current();
    const signal = {aborted: false};
    const report = (news: Opening) => signal.aborted || setOpening(news);
    const copy = vault.open(file, {signal, onProgress: progress => report({progress})});
    discard.current = () => {
      signal.aborted = true;
      unawaited(copy.then(remove));
    };
    report({progress: 0});
    try {
      const uri = `file://${await copy}`;
      if (kindOf(file.mime) === 'pdf' && !signal.aborted) {
        await showPdf(uri, file);
      }
      report({uri});
    } catch (error) {
      report({problem: sentenceFor(error)});
    }
  }, [vault, file]);

  useEffect(() => {
    if (kindOf(file.mime) === 'image') {
      open();
    }
    return close;
  }, [file, open, close]);
  return {...opening, open, close};
}

function Photo({uri, name}: {uri: string; name: string}) {
  const navigation = useNavigation();
  return (
    <Tappable name={`Enlarge ${name}`} onPress={() => navigation.navigate('Photo', {uri})}>
      <Image source={{uri}} resizeMode="contain" style={useStyles().photo} />
    </Tappable>
  );
}

function OpenableFile(props: {file: FileSecret}) {
  // A file never changes, though its secret is unwrapped into a new object each time.
  const [file] = useState(props.file);
  const {uri, progress, problem, open, close} = useDecryptedCopy(file);
  const kind = kindOf(file.mime);
  if (uri && kind !== 'pdf') {
    return kind === 'image' ? <Photo uri={uri} name={file.name} /> : <VideoPlayer uri={uri} />;
  }
  return (
    <FileRow file={file} onPress={progress === undefined ? open : undefined}>
      {progress !== undefined && (
        <>
          <ProgressBar label="Opening" share={progress} />
          <Button label="Cancel" kind="plain" onPress={close} />
        </>
      )}
      <Problem text={problem ?? null} />
    </FileRow>
  );
}

/** A photo shows at once. A video plays in place, and a PDF opens, on a tap. */
export const FileView = ({file}: {file: FileSecret | null}) =>
  file ? (
    <OpenableFile key={file.storageKey} file={file} />
  ) : (
    <FileRow file={null} locked="Waiting for a teammate’s phone to unlock it" />
  );

const useStyles = themedStyles(({colors}) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.medium,
    backgroundColor: colors.inset,
  },
}));
