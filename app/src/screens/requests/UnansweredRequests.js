import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import { useT } from '../../i18n';
import RequestRow from './RequestRow';
import { useUnanswered } from './useRequests';

const SHOWN = 2;

/** On the home: the next requests that wait for an answer. */
const UnansweredRequests = () => {
  const t = useT();
  const navigation = useNavigation();
  const requests = useUnanswered();
  if (requests.length === 0) return null;
  return (
    <View>
      <Heading>{t('requests.unanswered')}</Heading>
      {requests.slice(0, SHOWN).map((request) => (
        <RequestRow key={request.id} request={request} flush />
      ))}
      {requests.length > SHOWN && (
        <Button
          variant='plain'
          label={t('requests.seeAll', { total: requests.length })}
          onPress={() => navigation.navigate('Requests')}
        />
      )}
    </View>
  );
};

export default UnansweredRequests;
