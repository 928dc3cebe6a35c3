import { readCode } from '@tea-grower/domain/codes';
import identifyScan from '@tea-grower/domain/identifyScan';
import { useEffect, useRef, useState } from 'react';
import { useT } from '../../i18n';
import { buzz, buzzWarning } from '../../services/buzz';
import { askForTag, turnOnNfc } from '../../services/nfc';
import startTagWriting from '../../services/nfc/startTagWriting';
import asProblem from '../asProblem';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import toast from '../toast';
import Ripples from './Ripples';
import useGrowerIndex from './useGrowerIndex';

const WAITING = { step: 'waiting' };

/** What writing `text` to this tag would undo, as a sentence; nothing if the tag is free. */
const objectionTo = (tag, text, growerIndex, t) => {
  const { grower, bagId } = identifyScan(tag, growerIndex);
  const { id } = readCode(text);
  const holders = bagId ? [] : [grower, growerIndex.byUid(tag.uid)];
  const other = holders.find((holder) => holder && holder.id !== id);
  if (other) return t('scanning.write.heldByGrower', { name: other.name });
  if ((grower?.id ?? bagId) === id) return null;
  if (bagId) return t('scanning.write.heldByBag');
  return tag.text === null ? null : t('scanning.write.inUse');
};

/**
 * Writes `text`, a code from domain/codes.js, to the next tag touched. It first names whoever holds
 * that tag; `questionFor(tag)` may give a better sentence. Once the tag is read back it awaits
 * `onWritten(uid)`, and closes. Mount it only while it is open.
 */
const TagWriteSheet = ({ title, text, questionFor, onWritten, onClose }) => {
  const t = useT();
  const growerIndex = useGrowerIndex();
  const [nfcState, setNfcState] = useState(null);
  const [{ step, question, problem }, setProgress] = useState(WAITING);
  const [attempt, setAttempt] = useState(0);
  const writing = useRef(null);
  const latest = useRef(null);

  const finish = async (uid) => {
    try {
      await onWritten(uid);
      buzz();
      toast(t('scanning.write.written'));
      onClose();
    } catch (error) {
      setProgress({ step: 'failed', problem: asProblem(error) });
      setAttempt(attempt + 1);
    }
  };

  latest.current = {
    questionFor: (tag) => questionFor?.(tag) || objectionTo(tag, text, growerIndex, t),
    onStep: (progress) => {
      if (['asking', 'failed'].includes(progress.step)) buzzWarning();
      if (progress.step === 'written') finish(progress.uid);
      else setProgress(progress);
    },
  };

  useEffect(() => {
    writing.current = startTagWriting({
      text,
      questionFor: (tag) => latest.current.questionFor(tag),
      onStep: (progress) => latest.current.onStep(progress),
      onState: setNfcState,
    });
    return writing.current.stop;
  }, [text, attempt]);

  const prompt = t('scanning.touch');
  const hint = ['writing', 'again'].includes(step) ? t(`scanning.write.${step}`) : prompt;
  const isUnable = nfcState === 'off' || nfcState === 'missing';
  return (
    <Sheet title={title} onClose={onClose}>
      {isUnable && (
        <Notice tone='waiting' icon='nfc-variant-off' message={t(`scanning.write.${nfcState}`)} />
      )}
      {nfcState === 'off' && <Button label={t('scanning.turnOn')} onPress={turnOnNfc} />}
      {!isUnable && question && (
        <>
          <Notice tone='waiting' icon='alert' message={question} />
          <Button
            label={t('scanning.write.anyway')}
            onPress={() => writing.current.confirm(prompt)}
          />
          <Button
            variant='outlined'
            label={t('scanning.write.another')}
            onPress={() => setProgress(WAITING)}
          />
        </>
      )}
      {!isUnable && !question && (
        <>
          {problem && <Notice tone='error' message={t.problem(problem)} />}
          <Ripples icon='cellphone-nfc' size={160} />
          <Text align='center' aria-live='polite'>
            {hint}
          </Text>
          {nfcState === 'onRequest' && (
            <Button label={t('scanning.write.start')} onPress={() => askForTag(prompt)} />
          )}
        </>
      )}
    </Sheet>
  );
};

export default TagWriteSheet;
