import { mayAccept } from '@tea-grower/domain/records/weighings';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import QuerySection from '../leafBook/QuerySection';
import AcceptButton from './AcceptButton';
import Receipt from './Receipt';
import withWeighing from './withWeighing';

const ReceiptScreen = ({ weighing, navigation }) => {
  const t = useT();
  const account = useAccount();
  const needsWord = weighing.review && mayAccept(account, weighing);
  return (
    <Screen
      title={t('weighing.receipt.title')}
      footer={needsWord && <AcceptButton weighing={weighing} onAccepted={navigation.goBack} />}
    >
      <Receipt weighing={weighing} />
      <QuerySection weighing={weighing} />
    </Screen>
  );
};

export default withWeighing(ReceiptScreen);
