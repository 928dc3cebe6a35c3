import Problem from '@tea-grower/domain/Problem';
import { Share } from 'react-native';

/** Offers text to the phone's other apps. Resolves with 'shared', or in a browser perhaps 'copied'. */
export default async ({ title, text }) => {
  await Share.share({ title, message: text }).catch(() => {
    throw new Problem('share_failed');
  });
  return 'shared';
};
