import { files } from './files';

let answer = { didCancel: true };

/** The system's photo picker. It answers through one callback, and never throws. */
export const gallery = {
  nativeModule: { launchImageLibrary: jest.fn((options, respond) => respond(answer)) },
  choose(pictures) {
    answer = {
      assets: pictures.map((bytes) => ({ uri: encodeURI(`file://${files.cache(bytes)}`) })),
    };
  },
  fail() {
    answer = { errorCode: 'others' };
  },
};
