import { checkBookNo } from '@tea-grower/domain/bookNumbers';
import likelyDuplicates from '@tea-grower/domain/likelyDuplicates';
import { parseFields } from '@tea-grower/domain/parseFields';
import Problem from '@tea-grower/domain/Problem';
import growers from '@tea-grower/domain/records/growers';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import Empty from '../../components/Empty';
import RecordForm from '../../components/form/RecordForm';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useRecord } from '../../redux/hooks';
import GrowerFields from './GrowerFields';
import { bookOf } from './GrowerRow';
import useRegistry from './useRegistry';

// The registry's own form never leaves a grower without a centre.
const FIELDS = { ...growers.fields, centerId: { ...growers.fields.centerId, optional: false } };

/** Registers a grower, or edits, moves or corrects the one with `id`. */
const GrowerFormScreen = ({ navigation, route }) => {
  const t = useT();
  const { id, centerId } = route.params ?? {};
  const { records, centers, loading } = useRegistry();
  const isNeverAccepted =
    Boolean(useRecord('growers', id)) && !records.some((one) => one.id === id);
  const title = t(id ? 'registry.grower' : 'registry.add');

  const askAboutLookalike = async (person) => {
    const [like] = likelyDuplicates(person, records);
    if (!like) return;
    const isAnother = await confirm({
      title: t('registry.form.isAnother'),
      message: t('registry.form.alreadyHere', { name: like.name, book: bookOf(t, like) }),
      confirmLabel: t('registry.form.registerAnyway'),
    });
    if (!isAnother) throw new Problem('likely_duplicate', { field: 'name', name: like.name });
  };

  const check = async (typed) => {
    const values = parseFields(FIELDS, typed);
    checkBookNo({ id, ...values }, records);
    if (!id) await askAboutLookalike(values);
    return values;
  };

  if (!id && centers.length === 0) {
    return (
      <Screen title={title}>
        <Empty icon='store-marker-outline' loading={loading} hint={t('centers.addFirst')}>
          <Button label={t('centers.add')} onPress={() => navigation.navigate('CenterForm')} />
        </Empty>
      </Screen>
    );
  }
  return (
    <RecordForm
      kind='growers'
      id={id}
      title={title}
      initial={{
        language: t.language,
        centerId: centerId ?? (centers.length === 1 ? centers[0].id : null),
      }}
      prepare={check}
      deletable={isNeverAccepted}
      onSaved={id ? undefined : (saved) => navigation.replace('Grower', { id: saved.id })}
    >
      {({ record }) => <GrowerFields grower={record} />}
    </RecordForm>
  );
};

export default GrowerFormScreen;
