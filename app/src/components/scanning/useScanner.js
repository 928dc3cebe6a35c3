import { useIsFocused } from '@react-navigation/native';
import identifyScan from '@tea-grower/domain/identifyScan';
import Problem from '@tea-grower/domain/Problem';
import { useEffect, useRef, useState } from 'react';
import { useT } from '../../i18n';
import { buzz, buzzWarning } from '../../services/buzz';
import listenForTypedCodes from '../../services/listenForTypedCodes';
import { listenForTags } from '../../services/nfc';
import confirm from '../confirm';
import useCamera from './useCamera';
import useGrowerIndex from './useGrowerIndex';

/**
 * Hears NFC tags and a USB scanner while its screen is in front and `enabled`; a ScanPanel adds the
 * camera. It calls `onGrower(grower)` or `onBag(bagId)`, and a card with no handler gets a message.
 * A handler may return a Problem to refuse the scan.
 */
export default ({ onGrower, onBag, enabled = true }) => {
  const t = useT();
  const growerIndex = useGrowerIndex();
  const isActive = useIsFocused() && enabled;
  const [nfcState, setNfcState] = useState(null);
  const [problem, setProblem] = useState(null);
  const [query, setQuery] = useState('');
  const isAsking = useRef(false);
  const latest = useRef(null);

  const handOver = ({ grower, bagId, problem: unknown }) => {
    if (grower) return onGrower ? onGrower(grower) : new Problem('grower_not_bag');
    if (bagId) return onBag ? onBag(bagId) : new Problem('bag_not_grower');
    return unknown;
  };

  const accept = (found) => {
    const outcome = handOver(found);
    const isRefused = outcome instanceof Problem;
    setProblem(isRefused ? outcome : null);
    if (!isRefused) setQuery('');
    (isRefused ? buzzWarning : buzz)();
  };

  const askAboutTag = async (found) => {
    isAsking.current = true;
    buzzWarning();
    const isSure = await confirm({
      title: t('scanning.stale.title', { name: found.grower.name }),
      message: t('scanning.stale.message'),
      confirmLabel: t('scanning.stale.yes'),
    });
    isAsking.current = false;
    if (isSure) latest.current.accept(found);
  };

  const onScan = (scan) => {
    if (isAsking.current) return;
    const found = identifyScan(scan, growerIndex);
    if (found.staleTag && onGrower) askAboutTag(found);
    else accept(found);
  };
  latest.current = { accept, onScan };

  useEffect(() => {
    if (!isActive) return undefined;
    const stops = [
      listenForTags({ onTag: (tag) => latest.current.onScan(tag), onState: setNfcState }),
      listenForTypedCodes((text) => latest.current.onScan({ text })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isActive]);

  return {
    isActive,
    nfcState,
    camera: useCamera(onScan, nfcState),
    problem,
    clearProblem: () => setProblem(null),
    growerIndex,
    query,
    setQuery: (text) => {
      setQuery(text);
      setProblem(null);
    },
    isSearching: query.trim() !== '',
    choose: (grower) => accept({ grower }),
    onScan,
  };
};
