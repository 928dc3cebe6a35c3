import { sumOf } from '@tea-grower/domain/decimal';
import { scriptOf } from '@tea-grower/domain/soundKey';
import { GRADES } from '@tea-grower/domain/weight';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Chip from '../Chip';
import Screen from '../Screen';
import Text from '../Text';
import Keypad from './Keypad';
import NumberBox from './NumberBox';
import useMeasureForm from './useMeasureForm';

const { space, withText } = theme;

const REMEMBERED = ['bagCount', 'tarePerBagKg', 'deductionPct'];
const MOST_IN_LARGE_TYPE = 12;

const Problems = ({ problems }) => {
  const t = useT();
  return problems.filter(Boolean).map((problem) => (
    <Text key={problem.field} role='alert' color='error'>
      {t.problem(problem)}
    </Text>
  ));
};

const NetLine = ({ steps }) => {
  const t = useT();
  const grossKg = steps && t.number(sumOf([steps.leafKg, steps.tareKg]));
  return (
    <View style={styles.net}>
      <Text variant='fixed' color='muted' style={styles.shrink}>
        {steps && `${grossKg} − ${t.number(steps.tareKg)} − ${t.number(steps.deductionKg)}`}
      </Text>
      <View style={styles.netValue}>
        <Text>{t('weighing.net')}</Text>
        <Text variant='figure' testID='net-kg'>
          {steps ? t.number(steps.netKg, 1) : '—'}
        </Text>
      </View>
    </View>
  );
};

/**
 * The whole screen for entering a weight. `typed` is a form as in domain/typedMeasure.js, and
 * `onSave` gets the checked measure, once at a time, unless `isSure(measure)` resolves with false.
 * `notice` stands above the fields, `beside` next to the grades, and `children` below.
 * `graded={false}` leaves the grade out.
 */
const MeasureScreen = ({
  title,
  subtitle,
  actions,
  notice,
  beside,
  graded = true,
  children,
  ...form
}) => {
  const t = useT();
  const { typed, onChange } = form;
  const { steps, problems, keypad, field } = useMeasureForm(form);
  return (
    <Screen
      blue
      actions={actions}
      leading={
        <>
          <Text
            variant={scriptOf(title) === 'en' ? 'figure' : 'title'}
            role='heading'
            aria-level={1}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant='small' color='muted'>
              {subtitle}
            </Text>
          ) : null}
        </>
      }
      footer={
        <>
          <NetLine steps={steps} />
          <Keypad {...keypad} />
        </>
      }
    >
      <View style={styles.form}>
        {notice}
        <NumberBox
          autoFocus
          label={t('weighing.fields.grossKg')}
          variant={typed.grossKg.length > MOST_IN_LARGE_TYPE ? 'title' : 'display'}
          {...field('grossKg')}
        />
        <Problems problems={[problems.grossKg]} />
        <View style={styles.row}>
          {REMEMBERED.map((name) => (
            <NumberBox
              key={name}
              selectTextOnFocus
              label={t(`weighing.fields.${name}`)}
              variant='title'
              style={styles.third}
              {...field(name)}
            />
          ))}
        </View>
        <Problems problems={[...REMEMBERED, 'bagIds'].map((name) => problems[name])} />
        <View style={styles.row}>
          {graded && (
            <View role='radiogroup' aria-label={t('common.grade')} style={styles.grades}>
              <Text variant='small' color='muted' aria-hidden>
                {t('common.grade')}
              </Text>
              {GRADES.map((grade) => (
                <Chip
                  key={grade}
                  label={grade}
                  chosen={typed.grade === grade}
                  onPress={() => onChange({ ...typed, grade })}
                  style={styles.grow}
                />
              ))}
            </View>
          )}
          {beside}
        </View>
        {children}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The form gives up the screen's usual margins to fit above the keypad on a small phone.
  form: { gap: space.sm, marginBottom: -space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  third: { flexGrow: 1, flexBasis: withText(84) },
  grades: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  net: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  netValue: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginLeft: 'auto' },
});

export default MeasureScreen;
