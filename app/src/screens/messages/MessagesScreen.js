import { useState } from 'react';
import { isGrower } from '@tea-grower/domain/roles';
import Badge from '../../components/Badge';
import RecordList from '../../components/RecordList';
import RecordPicker from '../../components/RecordPicker';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount } from '../../redux/hooks';
import useThreads from './useThreads';

const PREVIEW_WORDS = 12;

const previewOf = ({ text }) => {
  const words = text.split(/\s+/);
  return words.slice(0, PREVIEW_WORDS).join(' ') + (words.length > PREVIEW_WORDS ? '…' : '');
};

const MessagesScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const { threads, contacts, loading } = useThreads();
  const [choosing, setChoosing] = useState(false);
  const open = ({ growerId, otherId }) => {
    setChoosing(false);
    navigation.navigate('Thread', { growerId, otherId });
  };
  return (
    <>
      <RecordList
        title={t('messages.title')}
        records={threads}
        loading={loading}
        emptyHint={t('messages.none')}
        emptyIcon='message-text-outline'
        add={{ label: t('messages.write'), onPress: () => setChoosing(true) }}
        renderRow={({ name, unread, messages: [last], ...thread }) => (
          <Row
            avatar={name}
            title={name}
            subtitle={previewOf(last)}
            sync={last.sync}
            onPress={() => open(thread)}
          >
            <Text variant='small' color='muted'>
              {t.dateTime(last.at)}
            </Text>
            {unread > 0 && (
              <Badge icon='message-badge' label={t('messages.unread', { number: unread })} />
            )}
          </Row>
        )}
      />
      {choosing && (
        <RecordPicker
          title={t('messages.write')}
          records={sortByName(contacts)}
          subtitleOf={({ role }) => t.role(role)}
          emptyHint={t(isGrower(account) ? 'messages.noInspector' : 'messages.noGrower')}
          onPick={open}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default MessagesScreen;
