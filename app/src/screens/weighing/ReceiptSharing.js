import { isGrower } from '@tea-grower/domain/roles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import useGrowerIndex from '../../components/scanning/useGrowerIndex';
import toast from '../../components/toast';
import { LANGUAGE_OPTIONS, translatorFor, useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import { RECEIPT_ROLL, printPage } from '../../services/print';
import shareText from '../../services/shareText';
import theme from '../../themes';
import { receiptPage, receiptText } from './receiptCopies';
import wordReceipt from './wordReceipt';

/** Shares or prints a receipt, in the grower's language unless another is chosen. */
const ReceiptSharing = ({ weighing, monthKg }) => {
  const t = useT();
  const isOwn = isGrower(useAccount());
  const grower = useGrowerIndex().byId(weighing.growerId);
  const [chosen, choose] = useState(null);
  const language = chosen ?? ((!isOwn && grower?.language) || t.language);
  const word = () => wordReceipt(weighing, monthKg, translatorFor(language));

  const share = async () => {
    const words = word();
    const outcome = await shareText({ title: words.title, text: receiptText(words) });
    if (outcome === 'copied') toast(t('weighing.receipt.copied'));
  };

  const print = () => {
    const words = word();
    return printPage({
      title: words.title,
      language,
      paper: RECEIPT_ROLL,
      body: receiptPage(words),
    });
  };

  return (
    <View style={styles.sharing}>
      <Chips
        label={t('weighing.receipt.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={choose}
      />
      <View style={styles.buttons}>
        <Button
          variant='outlined'
          icon='share-variant'
          label={t('common.share')}
          onPress={share}
          style={styles.button}
        />
        <Button
          variant='outlined'
          icon='printer'
          label={t('common.print')}
          onPress={print}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  sharing: { gap: theme.space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default ReceiptSharing;
