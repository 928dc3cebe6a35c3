import { useT } from '../i18n';
import Empty from './Empty';
import Screen from './Screen';

/** Stands in for a screen whose record is still loading, or has gone. */
const MissingRecord = ({ title, loading }) => {
  const t = useT();
  return (
    <Screen title={title}>
      <Empty
        testID='no-content'
        loading={loading}
        icon='file-question-outline'
        hint={t('shared.gone')}
      />
    </Screen>
  );
};

export default MissingRecord;
