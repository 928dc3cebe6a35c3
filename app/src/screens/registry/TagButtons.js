import { growerTagCode } from '@tea-grower/domain/codes';
import { useState } from 'react';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import TagWriteSheet from '../../components/scanning/TagWriteSheet';
import useGrowerIndex from '../../components/scanning/useGrowerIndex';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';

/** Issues, replaces or withdraws a grower's NFC tag. The sheet names a tag's present holder. */
const TagButtons = ({ grower: { id, name, nfcTagUid } }) => {
  const t = useT();
  const changes = useChanges();
  const growerIndex = useGrowerIndex();
  const [isWriting, setWriting] = useState(false);
  const takeTagFrom = (growerId) => changes.update('growers', growerId, { nfcTagUid: null });

  const issue = async (uid) => {
    // The server does this too, but until it has, this phone would find two holders.
    const holder = growerIndex.byUid(uid);
    if (holder && holder.id !== id) await takeTagFrom(holder.id);
    await changes.act('growers', id, 'issue-tag', { nfcTagUid: uid });
  };

  const withdraw = async () => {
    const confirmLabel = t('registry.tag.withdraw');
    const message = t('registry.tag.withdrawMessage', { name });
    if (await confirm({ title: confirmLabel, message, confirmLabel })) await takeTagFrom(id);
  };

  const label = t(nfcTagUid ? 'registry.tag.replace' : 'registry.tag.issue');
  return (
    <>
      <Button
        variant='outlined'
        icon='nfc-variant'
        label={label}
        onPress={() => setWriting(true)}
      />
      {nfcTagUid && (
        <Button variant='plain' label={t('registry.tag.withdraw')} onPress={withdraw} />
      )}
      {isWriting && (
        <TagWriteSheet
          title={label}
          text={growerTagCode(id)}
          onWritten={issue}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
};

export default TagButtons;
