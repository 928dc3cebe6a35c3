import { signatureOfStrokes, signatureProblemOf } from '@tea-grower/domain/signature';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FieldFrame from '../../components/form/FieldFrame';
import FieldMessage from '../../components/form/FieldMessage';
import useField from '../../components/form/useField';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';
import SignaturePad from '../../services/signature/SignaturePad';
import theme from '../../themes';
import Signature from './Signature';

const { colors, radius, space } = theme;

// The pad is in a sheet's footer, where no scrolling can take a stroke over.
const SigningSheet = ({ title, onSigned, onClose }) => {
  const t = useT();
  const [strokes, setStrokes] = useState([]);
  const [attempt, setAttempt] = useState(0);
  const [code, setCode] = useState(null);
  const size = useRef({ width: 0, height: 0 });

  const draw = (drawn) => {
    setStrokes(drawn);
    setCode(null);
  };
  const clear = () => {
    draw([]);
    setAttempt(attempt + 1);
  };
  const finish = () => {
    const svg = signatureOfStrokes(strokes, size.current);
    const problem = signatureProblemOf(svg);
    if (problem) setCode(problem);
    else onSigned(svg);
  };
  const measure = ({ nativeEvent }) => {
    size.current = nativeEvent.layout;
  };

  const footer = (
    <>
      <FieldMessage error={code && t.problem({ code })} hint={t('inspections.signHere')} />
      <View testID='signature-pad' onLayout={measure} style={styles.pad}>
        <SignaturePad key={attempt} pen={theme.pen} onStrokes={draw} />
      </View>
      <ButtonRow>
        <Button variant='outlined' label={t('inspections.clear')} onPress={clear} />
        <Button label={t('common.done')} onPress={finish} />
      </ButtonRow>
    </>
  );
  return <Sheet title={title} onClose={onClose} footer={footer} />;
};

/** A signature field. Tapping it opens the pad. */
const SignatureField = ({ name, label }) => {
  const t = useT();
  const { value, onChange, error } = useField(name);
  const [isSigning, setIsSigning] = useState(false);
  const open = () => {
    Keyboard.dismiss();
    setIsSigning(true);
  };
  const sign = (svg) => {
    onChange(svg);
    setIsSigning(false);
  };
  return (
    <FieldFrame
      label={label}
      error={error && (value ? error : t.problem({ code: 'signature_needed' }))}
    >
      <Touchable
        label={`${label}: ${value ? t('inspections.signed') : t('inspections.tapToSign')}`}
        onPress={open}
        style={styles.target}
      >
        {value ? (
          <Signature svg={value} />
        ) : (
          <>
            <Icon name='draw' color='muted' />
            <Text color='muted' align='center'>
              {t('inspections.tapToSign')}
            </Text>
          </>
        )}
      </Touchable>
      {isSigning && (
        <SigningSheet title={label} onSigned={sign} onClose={() => setIsSigning(false)} />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  pad: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});

export default SignatureField;
