import { isUnread } from '@tea-grower/domain/threads';
import { useAccount, useRecords } from '../../redux/hooks';

export default () => {
  const account = useAccount();
  const { records } = useRecords('messages');
  return account ? records.filter((message) => isUnread(message, account)).length : 0;
};
