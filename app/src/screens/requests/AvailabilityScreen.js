import { today } from '@tea-grower/domain/calendar';
import { sumOf } from '@tea-grower/domain/decimal';
import { isGrower } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import compareText from '@tea-grower/domain/compareText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useAccount, useChanges, useRecords } from '../../redux/hooks';
import { availabilityDestinationOf } from './destinations';
import { monthsAround } from './useRequests';

const dateOf = (notice) => notice.date;

/** Leaf that will be ready, from today on. Growers give it, and buyers acknowledge it. */
const AvailabilityScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const changes = useChanges();
  const isOwn = isGrower(account);
  const { listed, loading } = useRecords('availability', monthsAround(0, 12));
  const coming = useMemo(() => {
    const from = today();
    return listed.filter(({ date }) => date >= from).sort((a, b) => compareText(a.date, b.date));
  }, [listed]);

  const renderRow = (notice) => (
    <Row
      title={isOwn ? t.weekday(notice.date) : notice.growerName}
      figure={t.kg(notice.kg)}
      badge={
        <Badge
          tone={notice.acknowledgedBy ? 'good' : 'waiting'}
          label={t(
            notice.acknowledgedBy ? 'requests.availability.seen' : 'requests.availability.unseen',
          )}
        />
      }
      sync={notice.sync}
      onPress={isOwn ? () => navigation.navigate(...availabilityDestinationOf(notice)) : undefined}
    >
      {!isOwn && !notice.acknowledgedBy && (
        <Button
          variant='outlined'
          icon='check'
          label={t('requests.availability.acknowledge')}
          onPress={() => changes.update('availability', notice.id, { acknowledgedBy: account.id })}
        />
      )}
    </Row>
  );

  return (
    <RecordList
      title={t('requests.availability.title')}
      records={coming}
      loading={loading}
      sections={{
        keyOf: dateOf,
        titleOf: t.day,
        totalOf: isOwn ? undefined : (notices) => t.kg(sumOf(notices, ({ kg }) => kg)),
      }}
      emptyHint={t(
        isOwn ? 'requests.availability.noneGiven' : 'requests.availability.noneReceived',
      )}
      add={
        isOwn
          ? {
              label: t('requests.availability.add'),
              onPress: () => navigation.navigate('AvailabilityForm'),
            }
          : undefined
      }
      renderRow={renderRow}
    />
  );
};

export default AvailabilityScreen;
