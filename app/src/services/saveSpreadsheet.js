import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { XLSX_TYPE } from '@tea-grower/domain/spreadsheetLimits';

const base64Of = (bytes) =>
  btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));

/** Offers an xlsx file, given as an ArrayBuffer, on the share sheet, which can also save it. */
export default async (bytes, name) => {
  // Android lets react-native-share read from the cache folder, and from no other of the app's.
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, base64Of(bytes), 'base64');
  await Share.open({ url: `file://${path}`, type: XLSX_TYPE, failOnCancel: false });
};
