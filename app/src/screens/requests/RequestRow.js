import { useNavigation } from '@react-navigation/native';
import { isGrower } from '@tea-grower/domain/roles';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import { destinationOf, wasNeverTaken } from './destinations';
import KIND_ICONS from './kindIcons';
import StatusBadge from './StatusBadge';

const RequestRow = ({ request, flush }) => {
  const t = useT();
  const navigation = useNavigation();
  const isOwn = isGrower(useAccount());
  const { kind, payload, growerName, serviceName, status, sync } = request;
  const subject = serviceName ?? t(`requests.kinds.${kind}`);
  const when = payload.date ? t.day(payload.date) : t(`requests.schemes.${payload.scheme}`);
  return (
    <Row
      {...(isOwn ? { icon: KIND_ICONS[kind] } : { avatar: growerName })}
      title={isOwn ? subject : growerName}
      subtitle={isOwn || !serviceName ? when : `${serviceName} · ${when}`}
      figure={payload.estimatedKg ? t.kg(payload.estimatedKg) : undefined}
      badge={!wasNeverTaken(request) && <StatusBadge status={status} />}
      sync={sync}
      flush={flush}
      onPress={() => navigation.navigate(...destinationOf(request))}
    />
  );
};

export default RequestRow;
