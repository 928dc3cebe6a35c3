import { sumOf } from '@tea-grower/domain/decimal';
import { isGrower } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import compareText from '@tea-grower/domain/compareText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useAccount, useChanges } from '../../redux/hooks';
import { availabilityDestinationOf } from './destinations';
import { useComingLeaf } from './useAvailability';

const ROW_WITH_BUTTON = 150;

const dateOf = (notice) => notice.date;

/** Leaf that will be ready, from today on. Growers give it, and buyers acknowledge it. */
const AvailabilityScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const changes = useChanges();
  const isOwn = isGrower(account);
  const { notices, loading } = useComingLeaf();
  const coming = useMemo(() => [...notices].sort((a, b) => compareText(a.date, b.date)), [notices]);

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
        totalOf: isOwn ? undefined : (ofDay) => t.kg(sumOf(ofDay, ({ kg }) => kg)),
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
      rowHeight={isOwn ? undefined : ROW_WITH_BUTTON}
      renderRow={renderRow}
    />
  );
};

export default AvailabilityScreen;
