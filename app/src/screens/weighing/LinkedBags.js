import { bagName } from '@tea-grower/domain/records/bags';
import { withBag } from '@tea-grower/domain/typedMeasure';
import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import ScanSheet from '../../components/scanning/ScanSheet';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';

/** The count of a form's tagged bags. It opens their list, and the camera for labelled ones. */
const LinkedBags = ({ typed, onChange }) => {
  const t = useT();
  const { listed: bags } = useRecords('bags');
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { bagIds } = typed;
  const unlink = (bagId) => onChange({ ...typed, bagIds: bagIds.filter((id) => id !== bagId) });
  return (
    <>
      <IconButton
        icon='tag-outline'
        label={t('weighing.bags.title')}
        count={bagIds.length}
        onPress={() => setIsOpen(true)}
        testID='linked-bags'
      />
      {isOpen && (
        <ScanSheet
          title={t('weighing.bags.title')}
          onBag={(bagId) => onChange(withBag(typed, bagId))}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {bagIds.map((bagId) => {
            const number = bagName(bags.find(({ id }) => id === bagId) ?? { id: bagId });
            return (
              <Row
                key={bagId}
                flush
                title={t('weighing.bags.bag', { number })}
                trailing={
                  <IconButton
                    icon='close'
                    label={t('weighing.bags.unlink', { number })}
                    onPress={() => unlink(bagId)}
                  />
                }
              />
            );
          })}
        </ScanSheet>
      )}
    </>
  );
};

export default LinkedBags;
