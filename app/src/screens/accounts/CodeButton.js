import { spacedCode } from '@tea-grower/domain/accountForms';
import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useApi } from '../../redux/hooks';

/** Asks the server at `path` for a one-time code, and shows it with `instructions` for passing it on. */
const CodeButton = ({ label, icon, path, instructions }) => {
  const t = useT();
  const api = useApi();
  const [issued, setIssued] = useState(null);
  const close = () => setIssued(null);
  return (
    <>
      <Button
        variant='outlined'
        icon={icon}
        label={label}
        onPress={async () => setIssued(await api.post(path))}
      />
      {issued && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <SummaryCard>
            <Text variant='display' align='center' selectable testID='issued-code'>
              {spacedCode(issued.code)}
            </Text>
            <Text color='muted' align='center'>
              {t('accounts.codeLife', { time: t.dateTime(issued.expiresAt) })}
            </Text>
          </SummaryCard>
          <Text>{instructions}</Text>
        </Sheet>
      )}
    </>
  );
};

export default CodeButton;
