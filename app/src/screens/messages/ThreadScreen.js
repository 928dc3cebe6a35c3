import { useEffect, useMemo, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { threadIdOf } from '@tea-grower/domain/records/messages';
import { isUnread } from '@tea-grower/domain/threads';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount, useChanges } from '../../redux/hooks';
import Bubble from './Bubble';
import Composer from './Composer';
import useThreads from './useThreads';

/** Marks the messages as read while the screen is in front. */
const useMarkRead = (messages) => {
  const account = useAccount();
  const changes = useChanges();
  const isFocused = useIsFocused();
  const [marked] = useState(() => new Set());
  useEffect(() => {
    if (!isFocused) return;
    const unread = messages.filter((one) => isUnread(one, account) && !marked.has(one.id));
    unread.forEach(({ id }) => marked.add(id));
    // One at a time, so that a reply or a weighing never waits behind them all.
    const markInTurn = async () => {
      // On a full phone it stays unread, and is tried again at the next visit.
      for (const { id } of unread) await changes.act('messages', id, 'read', {}).catch(() => {});
    };
    markInTurn();
  }, [messages, isFocused, account, changes, marked]);
};

const ThreadScreen = ({ route: { params } }) => {
  const t = useT();
  const account = useAccount();
  const threadId = threadIdOf(params);
  const { threads, contacts, loading } = useThreads(threadId);
  const thread = threads[0] ?? contacts.find(({ id }) => id === threadId);
  const messages = useMemo(() => [...(thread?.messages ?? [])].reverse(), [thread]);
  useMarkRead(messages);
  return (
    <Screen
      scroll={false}
      title={thread?.name ?? params.name ?? t('messages.title')}
      footer={<Composer threadId={threadId} />}
    >
      <List
        records={messages}
        loading={loading}
        emptyHint={t('messages.none')}
        emptyIcon='message-text-outline'
        startsAtEnd
        renderRow={(message) => (
          <Bubble message={message} isOwn={message.senderId === account.id} />
        )}
      />
    </Screen>
  );
};

export default ThreadScreen;
