import { View } from 'react-native';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';

const ProblemRow = ({ problem }) => {
  const t = useT();
  const title = [t('registryImport.row', problem), problem.value].filter(Boolean).join(' · ');
  return (
    <Row flush title={title}>
      <Text color='error'>{t.problem(problem)}</Text>
    </Row>
  );
};

/** What importing a file would do: its counts, then its problems or else its first growers. */
const ImportPreview = ({ name, report: { added, existing, problemRows, problems, sample } }) => {
  const t = useT();
  const hasProblems = problemRows > 0;
  const unlisted = hasProblems
    ? problemRows - new Set(problems.map(({ row }) => row)).size
    : added - sample.length;
  return (
    <>
      <SummaryCard
        title={name}
        lines={[
          { label: t('registryImport.added'), value: t.number(added) },
          { label: t('registryImport.existing'), value: t.number(existing) },
          hasProblems && {
            label: t('registryImport.problemRows'),
            value: t.number(problemRows),
            color: 'error',
          },
        ]}
      />
      {hasProblems && <Notice tone='error' message={t('registryImport.correct')} />}
      {!hasProblems && added === 0 && (
        <Notice tone='good' message={t('registryImport.nothingNew')} />
      )}
      <View>
        {problems.map((problem) => (
          <ProblemRow key={`${problem.row} ${problem.field}`} problem={problem} />
        ))}
        {!hasProblems &&
          sample.map(({ row, phone, district, ...grower }) => (
            <Row
              key={row}
              flush
              title={grower.name}
              subtitle={[phone, district && t.district(district)].filter(Boolean).join(' · ')}
              figure={grower.leafBookNo}
            />
          ))}
      </View>
      {unlisted > 0 && (
        <Text color='muted'>{t('registryImport.more', { rows: t.number(unlisted) })}</Text>
      )}
    </>
  );
};

export default ImportPreview;
