import Problem from '@tea-grower/domain/Problem';
import { Clipboard } from 'react-native';

// Desktop browsers have no share sheet, so there the text is copied.
export default async ({ title, text }) => {
  if (!navigator.share) {
    if (!Clipboard.setString(text)) throw new Problem('share_failed');
    return 'copied';
  }
  await navigator.share({ title, text }).catch(({ name }) => {
    if (name !== 'AbortError') throw new Problem('share_failed');
  });
  return 'shared';
};
