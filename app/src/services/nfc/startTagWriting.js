import Problem from '@tea-grower/domain/Problem';
import { askForTag, listenForTags, retryOnce } from './index';

/**
 * Writes `text` to the next tag touched, and reads it back. `questionFor(tag)` may return something
 * to ask first; `confirm` then writes to that tag and no other. `onStep` gets { step } with one of:
 * 'asking' (with `question`), 'writing', 'again' (touch the same tag once more), 'failed' (with
 * `problem`; still listening) or 'written' (with `uid`; finished).
 */
export default ({ text, questionFor, onStep, onState }) => {
  let askedUid = null;
  let approvedUid = null;
  let stopped = false;

  const report = (step) => !stopped && onStep(step);
  const fail = (code) => report({ step: 'failed', problem: new Problem(code) });

  const write = async (touch) => {
    const readBack = await touch.write(text);
    if (readBack !== undefined && readBack !== text) throw new Error('Read back differs');
    return readBack === text;
  };

  const finish = (uid) => {
    report({ step: 'written', uid });
    stopped = true;
  };

  const onTag = async (tag, touch) => {
    if (stopped) return undefined;
    if (tag.unread || !tag.uid) return fail('tag_not_read');
    if (tag.text !== text && !(await touch.isWritable())) return fail('tag_read_only');
    const question = tag.uid !== approvedUid && questionFor?.(tag);
    if (question) {
      askedUid = tag.uid;
      return report({ step: 'asking', question });
    }
    approvedUid = tag.uid;
    if (tag.text === text) return finish(tag.uid);
    report({ step: 'writing' });
    return (await retryOnce(() => write(touch))) ? finish(tag.uid) : report({ step: 'again' });
  };

  const stopListening = listenForTags({
    hearsRepeats: true,
    onState,
    onTag: (tag, touch) => onTag(tag, touch).catch(() => fail('tag_not_written')),
  });

  return {
    confirm: (prompt) => {
      approvedUid = askedUid;
      report({ step: 'again' });
      return askForTag(prompt);
    },
    stop: () => {
      stopped = true;
      stopListening();
    },
  };
};
