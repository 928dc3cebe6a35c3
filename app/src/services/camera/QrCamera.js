import BackCamera from './BackCamera';
import useQrOutput from './useQrOutput';

/** A BackCamera whose `onText` repeats while a QR code is in view. */
const QrCamera = ({ onText, ...props }) => <BackCamera output={useQrOutput(onText)} {...props} />;

export default QrCamera;
