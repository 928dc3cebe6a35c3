import { isOpenRequest } from '@tea-grower/domain/requestStatus';
import { isBuyer, isGrower } from '@tea-grower/domain/roles';
import { isLocated } from '@tea-grower/domain/routeOrder';
import Button from '../../components/Button';
import MapView from '../../components/map/MapView';
import MissingRecord from '../../components/MissingRecord';
import PhotoStrip from '../../components/photos/PhotoStrip';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import ReportsOn from '../inspections/ReportsOn';
import WriteReportButton from '../inspections/WriteReportButton';
import RatingSection from '../providers/RatingSection';
import { destinationOf, wasNeverTaken } from './destinations';
import RequestMoves from './RequestMoves';
import StatusBadge from './StatusBadge';
import Timeline from './Timeline';

const linesOf = (t, request, isOwn) => {
  const { payload } = request;
  const line = (label, value, format = String) => value && { label, value: format(value) };
  return [
    line(t.role('grower'), !isOwn && request.growerName),
    line(t('common.phone'), !isOwn && request.growerPhone),
    line(t('requests.sentTo'), isOwn && request.targetName),
    line(t('requests.kinds.service'), request.serviceName),
    line(t('common.date'), payload.date, t.day),
    line(t('requests.estimatedKg'), payload.estimatedKg, t.kg),
    line(t('requests.scheme'), payload.scheme, (scheme) => t(`requests.schemes.${scheme}`)),
    line(t('requests.amountAsked'), payload.amountLkr, t.rupees),
    line(t('requests.land'), request.landName),
  ];
};

const RequestScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const { id, day } = route.params ?? {};
  const listed = useRecord('requests', id, day);
  const { records, loading } = useRecords('requests', day);
  if (!listed) return <MissingRecord title={t('requests.title')} loading={loading} />;

  // A refused move did not happen: show the request as it stands, and why.
  const request = records.find((record) => record.id === id) ?? listed;
  const isRefused = wasNeverTaken(listed);
  const isOwn = isGrower(account);
  const { kind, growerId, targetId, payload } = request;
  return (
    <Screen title={t(`requests.kinds.${kind}`)}>
      {!isRefused && <StatusBadge status={request.status} />}
      <SyncMark sync={listed.sync} />
      <SummaryCard lines={linesOf(t, request, isOwn)} />
      {payload.photoUrls && <PhotoStrip urls={payload.photoUrls} />}
      {isRefused ? (
        <Button
          label={t('sync.attention.correct')}
          onPress={() => navigation.replace(...destinationOf(listed))}
        />
      ) : (
        <RequestMoves request={request} />
      )}
      {account.role === 'inspector' && <WriteReportButton taskType='subsidy' id={id} />}
      <RatingSection request={request} />
      {isBuyer(account) && isOpenRequest(request) && (
        <Button
          variant='outlined'
          icon='scale'
          label={t('requests.weigh')}
          onPress={() => navigation.navigate('Weigh', { growerId })}
        />
      )}
      {kind === 'service' && targetId && (
        <Button
          variant='outlined'
          icon='message-text-outline'
          label={t('requests.message')}
          onPress={() =>
            navigation.navigate('Thread', {
              growerId,
              otherId: targetId,
              name: isOwn ? request.targetName : request.growerName,
            })
          }
        />
      )}
      <ReportsOn refId={id} />
      {isLocated(request) && <MapView markers={[{ id, lat: request.lat, lng: request.lng }]} />}
      {!isRefused && <Timeline steps={request.timeline} />}
    </Screen>
  );
};

export default RequestScreen;
