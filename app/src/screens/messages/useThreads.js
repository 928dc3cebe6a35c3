import { useMemo } from 'react';
import { contactsOf, threadsOf } from '@tea-grower/domain/threads';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';

/** The account's `threads`, and the `contacts` that it can start one with. */
export default () => {
  const account = useAccount();
  const { listed: messages, loading } = useRecords('messages');
  const { records: users } = useRecords('users');
  const { records: services } = useRecords('services');
  const { records: requests } = useRecords('requests');
  const { records: lands } = useRecords('lands');
  const contacts = useMemo(
    () => sortByName(contactsOf(account, { users, services, requests, lands })),
    [account, users, services, requests, lands],
  );
  const threads = useMemo(
    () => threadsOf(account, messages, contacts),
    [account, messages, contacts],
  );
  return { threads, contacts, loading };
};
