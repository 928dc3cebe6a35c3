import { useMemo } from 'react';
import { contactsOf, threadsOf } from '@tea-grower/domain/threads';
import { useAccount, useRecords } from '../../redux/hooks';

/** The account's `threads`, or the one with `onlyId`, and the `contacts` that it can start one with. */
export default (onlyId) => {
  const account = useAccount();
  const { listed: messages, loading } = useRecords('messages');
  const { records: users } = useRecords('users');
  const { records: services } = useRecords('services');
  const { records: requests } = useRecords('requests');
  const { records: lands } = useRecords('lands');
  const contacts = useMemo(
    () => contactsOf(account, { users, services, requests, lands }),
    [account, users, services, requests, lands],
  );
  const threads = useMemo(() => {
    const wanted = onlyId ? messages.filter(({ threadId }) => threadId === onlyId) : messages;
    return threadsOf(account, wanted, contacts);
  }, [account, messages, contacts, onlyId]);
  return { threads, contacts, loading };
};
