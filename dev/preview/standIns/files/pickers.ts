// For react-native-image-picker and @react-native-documents/picker.
import {CachesDirectoryPath, putBlob} from './fs';

export const types = {pdf: 'application/pdf', video: 'video/*'};
export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

const chooseFile = (accept: string) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

async function copyToCache(file: File, prefix = 'picked ') {
  const path = `${CachesDirectoryPath}/${prefix}${crypto.randomUUID()}`;
  await putBlob(path, file);
  return `file://${encodeURI(path)}`;
}

/** It hands back the original, as a phone's does when it cannot re-encode a photo. */
export async function launchImageLibrary({mediaType}: {mediaType: string}) {
  const file = await chooseFile(mediaType === 'photo' ? 'image/*' : 'video/*');
  // Android's leaves a spare copy behind.
  await (file && copyToCache(file, 'rn_image_picker_lib_temp_'));
  return file
    ? {assets: [{uri: await copyToCache(file), fileName: file.name, type: file.type}]}
    : {didCancel: true};
}

let lastDocument: File;

export async function pick({type}: {type: string[]}) {
  lastDocument =
    (await chooseFile(type.join())) ??
    (await Promise.reject({code: errorCodes.OPERATION_CANCELED}));
  const {name, size} = lastDocument;
  return [{uri: 'content://picked', name, size, type: lastDocument.type}];
}

export const keepLocalCopy = async () => [
  {status: 'success', localUri: await copyToCache(lastDocument)},
];
