import { useT } from '../../i18n';
import MapView from '../map/MapView';
import SummaryCard from '../SummaryCard';
import Text from '../Text';
import areaTexts from './areaTexts';
import VerificationBadge from './VerificationBadge';

/** A land's particulars and its map, for its grower and for an inspector. */
const LandSummary = ({ land, showsUser }) => {
  const t = useT();
  const area = areaTexts(t, land.areaHa);
  return (
    <>
      <SummaryCard
        title={land.name}
        badge={<VerificationBadge land={land} />}
        lines={[
          { label: t('common.district'), value: t.district(land.district) },
          { label: t('lands.tenure'), value: t(`lands.tenures.${land.tenure}`) },
          land.variety && { label: t('lands.variety'), value: land.variety },
        ]}
        total={{ label: t('lands.area'), value: area.hectares }}
      >
        <Text color='muted' align='right'>
          {area.acres}
        </Text>
      </SummaryCard>
      <MapView polygon={land.boundary} showsUser={showsUser} />
    </>
  );
};

export default LandSummary;
