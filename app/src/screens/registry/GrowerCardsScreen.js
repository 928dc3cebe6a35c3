import chunks from '@tea-grower/domain/chunks';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { inBookOrder } from '@tea-grower/domain/bookNumbers';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import theme from '../../themes';
import { bookOf } from './GrowerRow';
import printCards, { CARDS_PER_SHEET } from './printCards';
import useRegistry from './useRegistry';

// A phone lays out this many in a moment, and a paper jam wastes no more.
const CARDS_PER_JOB = 20 * CARDS_PER_SHEET;

const centerIdOf = ({ center }) => center.id;

const PrintJob = ({ job: { center, growers } }) => {
  const t = useT();
  const [print, busy] = usePress(() => printCards(t, growers, center));
  const ends = new Set([growers[0], growers.at(-1)].map((grower) => bookOf(t, grower)));
  return (
    <Row
      icon='printer-outline'
      title={[...ends].join(' – ')}
      subtitle={t('registry.cards.size', {
        cards: growers.length,
        sheets: Math.ceil(growers.length / CARDS_PER_SHEET),
      })}
      aria-busy={busy}
      trailing={busy && <ActivityIndicator color={theme.colors.ink} aria-hidden />}
      onPress={print}
    />
  );
};

const GrowerCardsScreen = () => {
  const t = useT();
  const { records, centers, centerNameOf, loading } = useRegistry();
  const jobs = useMemo(
    () =>
      centers.flatMap((center) =>
        chunks(
          inBookOrder(records.filter(({ centerId }) => centerId === center.id)),
          CARDS_PER_JOB,
        ).map((growers) => ({ id: growers[0].id, center, growers })),
      ),
    [records, centers],
  );
  return (
    <RecordList
      title={t('registry.cards.title')}
      records={jobs}
      loading={loading}
      header={<Text>{t('registry.cards.hint')}</Text>}
      emptyIcon='printer-outline'
      emptyHint={t('registry.addFirst')}
      sections={{ keyOf: centerIdOf, titleOf: (centerId) => centerNameOf({ centerId }) }}
      renderRow={(job) => <PrintJob job={job} />}
    />
  );
};

export default GrowerCardsScreen;
