import { useDeferredValue } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import QrCamera from '../../services/camera/QrCamera';
import { askForTag, turnOnNfc } from '../../services/nfc';
import theme from '../../themes';
import Button from '../Button';
import IconButton from '../IconButton';
import Notice from '../Notice';
import { useIsShown } from '../Steps';
import Text from '../Text';
import GrowerResults from './GrowerResults';
import Ripples from './Ripples';

const { colors, radius, space } = theme;

/** What to show and say for the scanner's state, and the button that helps, if one does. */
const guidanceFor = ({ camera, nfcState }, t) => {
  if (camera.isOn && camera.state === 'denied' && Platform.OS !== 'web') {
    const remedy = { label: t('scanning.openSettings'), onPress: () => Linking.openSettings() };
    return { icon: 'camera-off-outline', hint: t('scanning.camera.denied'), remedy };
  }
  if (camera.isOn && ['denied', 'missing'].includes(camera.state)) {
    return { icon: 'camera-off-outline', hint: t(`scanning.camera.${camera.state}`) };
  }
  if (camera.isOn) return { hint: t('scanning.show') };
  if (nfcState === 'missing') return { icon: 'barcode-scan', hint: t('scanning.nfc.missing') };
  if (nfcState === 'off') {
    const remedy = { label: t('scanning.turnOn'), onPress: turnOnNfc };
    return { icon: 'nfc-variant-off', hint: t('scanning.nfc.off'), remedy };
  }
  const hint = t('scanning.touch');
  const remedy = nfcState === 'onRequest' && {
    label: t('scanning.readTag'),
    onPress: () => askForTag(hint),
  };
  return { icon: 'cellphone-nfc', hint, remedy };
};

const toggleFor = ({ camera, nfcState }, t) => {
  if (!camera.isOn) return { icon: 'qrcode-scan', label: t('scanning.useCamera') };
  return nfcState === 'missing'
    ? { icon: 'camera-off-outline', label: t('scanning.cameraOff') }
    : { icon: 'nfc', label: t('scanning.useTag') };
};

/** The switch between NFC and the camera as an icon, for the header above a `compact` panel. */
export const ScanToggle = ({ scanner }) => (
  <IconButton {...toggleFor(scanner, useT())} onPress={scanner.camera.toggle} />
);

/**
 * Shows a scanner from useScanner: where to hold the card, what went wrong, and the matches of a
 * GrowerSearchBox. `compact` is a strip for a footer, which leaves out the matches and the switch.
 */
const ScanPanel = ({ scanner, title, compact }) => {
  const t = useT();
  // A receipt does not wait for the camera under it.
  const isShown = useDeferredValue(useIsShown());
  const { camera, problem } = scanner;
  const refusal = problem && <Notice tone='error' message={t.problem(problem)} />;
  if (scanner.isSearching && !compact) {
    return (
      <View>
        {refusal}
        <GrowerResults scanner={scanner} />
      </View>
    );
  }

  const { icon, hint, remedy } = guidanceFor(scanner, t);
  const size = compact ? 72 : 200;
  const align = compact ? undefined : 'center';
  return (
    <View style={[styles.panel, !compact && styles.full]} testID='scan-panel'>
      {refusal}
      <View style={compact ? styles.strip : styles.target}>
        {icon && <Ripples icon={icon} size={size} />}
        {camera.isOn && (
          // It stays mounted when refused, to notice a permission given in the settings.
          <View style={[styles.viewfinder, { width: size, height: size }, icon && styles.hidden]}>
            {scanner.isActive && isShown && (
              <QrCamera onText={camera.onText} onState={camera.onState} style={styles.fill} />
            )}
          </View>
        )}
        <View style={compact ? styles.fill : styles.words}>
          {title ? (
            <Text variant={compact ? 'strong' : 'title'} align={align}>
              {title}
            </Text>
          ) : null}
          <Text variant={compact ? 'small' : 'body'} color='muted' align={align}>
            {hint}
          </Text>
        </View>
      </View>
      {remedy && <Button variant={compact ? 'outlined' : 'filled'} {...remedy} />}
      {!compact && <Button variant='outlined' {...toggleFor(scanner, t)} onPress={camera.toggle} />}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: space.md },
  full: { flexGrow: 1 },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { maxWidth: '100%' },
  viewfinder: { overflow: 'hidden', borderRadius: radius, backgroundColor: colors.ink },
  hidden: { display: 'none' },
  fill: { flex: 1 },
});

export default ScanPanel;
