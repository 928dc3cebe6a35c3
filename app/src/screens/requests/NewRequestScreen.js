import { today } from '@tea-grower/domain/calendar';
import { payloadFields } from '@tea-grower/domain/records/requests';
import { firstDayOffered } from '@tea-grower/domain/records/services';
import FormScreen from '../../components/form/FormScreen';
import useDomainForm from '../../components/form/useDomainForm';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useChanges, useRecord } from '../../redux/hooks';
import { latestPosition } from '../../services/location';
import { destinationOf } from './destinations';
import { PAYLOAD_FORMS } from './payloadForms';

const RequestForm = ({ navigation, kind, serviceId, refused }) => {
  const t = useT();
  const changes = useChanges();
  const service = useRecord('services', serviceId);
  const date = service ? firstDayOffered(service, today()) : today();
  const form = useDomainForm({
    fields: payloadFields[kind],
    initial: refused?.payload ?? { date, serviceId },
    onSubmit: async (payload) => {
      const fields = { kind, payload, ...(kind === 'collection' && latestPosition()) };
      const saved = await (refused
        ? changes.update('requests', refused.id, fields)
        : changes.create('requests', fields));
      navigation.replace(...destinationOf(saved));
    },
  });
  const Fields = PAYLOAD_FORMS[kind];
  return (
    <FormScreen form={form} title={t(`requests.kinds.${kind}`)} submitLabel={t('requests.send')}>
      {refused?.sync?.problem && <Notice tone='error' message={t.problem(refused.sync.problem)} />}
      <Fields form={form} navigation={navigation} />
    </FormScreen>
  );
};

/** Makes a request of a `kind`, or corrects the refused one with `id`. */
const NewRequestScreen = ({ navigation, route }) => {
  const t = useT();
  const { kind = 'collection', serviceId, id, day } = route.params ?? {};
  const refused = useRecord('requests', id, day);
  if ((id && !refused) || !PAYLOAD_FORMS[kind])
    return <MissingRecord title={t('requests.title')} />;
  return <RequestForm {...{ navigation, kind, serviceId, refused }} />;
};

export default NewRequestScreen;
