import { useT } from '../../i18n';
import Badge from '../Badge';

const TONES = { draft: 'info', submitted: 'waiting', verified: 'good', rejected: 'error' };

const VerificationBadge = ({ land: { verification } }) => {
  const t = useT();
  return <Badge tone={TONES[verification]} label={t(`lands.verification.${verification}`)} />;
};

export default VerificationBadge;
