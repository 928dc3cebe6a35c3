import { growerCode } from '@tea-grower/domain/codes';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useT } from '../../i18n';

/** A grower's QR code, black on white inside the margin that scanners need. */
const GrowerQr = ({ grower: { id, name }, size }) => {
  const t = useT();
  return (
    <View accessible role='img' aria-label={t('registry.qrOf', { name })} testID='grower-qr'>
      <QRCode value={growerCode(id)} size={size} quietZone={size / 8} />
    </View>
  );
};

export default GrowerQr;
