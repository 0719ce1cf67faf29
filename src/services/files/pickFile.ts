import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {v4 as uuid} from 'uuid';
import {extensionFor, judgeFile, kindOf, type Mime, type OfferedFile} from '@rallykin/core';
import {errorCode, PlainProblem} from '../backend/problems';
import {moveToPlainFolder, remove, removePickerLeftovers, sizeOf} from './disk';

export type FileSource = 'photo' | 'video' | 'document';

/** The app's own copy, in the clear. Whoever receives it removes it. */
export interface PickedFile {
  path: string;
  name: string;
  mime: Mime;
  sizeBytes: number;
}

const NOT_OPENED = 'That file could not be opened. Try again, or choose another.';

function acceptOrRefuse(file: OfferedFile) {
  const {accepted, refusal} = judgeFile(file);
  if (!accepted) {
    throw new PlainProblem(refusal);
  }
  return accepted;
}

async function judgeCopy(uri: string, file: Omit<OfferedFile, 'sizeBytes'>): Promise<PickedFile> {
  const path = await moveToPlainFolder(decodeURIComponent(uri.replace('file://', '')));
  await removePickerLeftovers();
  try {
    return {path, ...acceptOrRefuse({...file, sizeBytes: await sizeOf(path)})};
  } catch (refusal) {
    await remove(path);
    throw refusal;
  }
}

async function pickFromGallery(mediaType: 'photo' | 'video') {
  // A quality under 1 makes the picker re-encode a photo, as a JPEG that every phone can show.
  const result = await launchImageLibrary({
    mediaType,
    quality: 0.8,
    maxWidth: 2048,
    maxHeight: 2048,
    assetRepresentationMode: 'compatible',
  });
  if (result.didCancel) {
    return null;
  }
  const {uri, fileName, type} = result.assets?.[0] ?? {};
  if (!uri) {
    throw new PlainProblem(NOT_OPENED);
  }
  const file = await judgeCopy(uri, {name: fileName ?? mediaType, type});
  // A gallery's file names are serial numbers.
  return {
    ...file,
    name: `${kindOf(file.mime) === 'video' ? 'Video' : 'Photo'}.${extensionFor(file.mime)}`,
  };
}

async function pickDocument() {
  const [{uri, name, type, size}] = await pick({type: [types.pdf, types.video]});
  const file = {name: name ?? 'Document', type};
  // Judged before it is copied too, so that a huge file is refused at once.
  if (kindOf(acceptOrRefuse({...file, sizeBytes: size ?? 1}).mime) === 'image') {
    throw new PlainProblem('Choose pictures with “Photo”. That removes where they were taken.');
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: uuid()}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new PlainProblem(NOT_OPENED);
  }
  return judgeCopy(copy.localUri, file);
}

/** Null if the person changes their mind. A wrong type or size is refused with its reason. */
export function pickFile(source: FileSource): Promise<PickedFile | null> {
  return source === 'document'
    ? pickDocument().catch(error =>
        errorCode(error) === errorCodes.OPERATION_CANCELED ? null : Promise.reject(error),
      )
    : pickFromGallery(source);
}
