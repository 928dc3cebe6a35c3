import { useState } from 'react';
import IconButton from '../../components/IconButton';
import { useT } from '../../i18n';
import { useSyncStatus } from '../../redux/hooks';
import cloudStateOf from './cloudStateOf';
import SyncSheet from './SyncSheet';

/** Shows whether everything is sent, something waits or something needs attention. */
const SyncCloud = () => {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const { name, icon, tone, count } = cloudStateOf(useSyncStatus());
  return (
    <>
      <IconButton
        testID='sync-cloud'
        icon={icon}
        color={tone}
        count={count}
        label={t(`sync.state.${name}`, { number: t.number(count) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
};

export default SyncCloud;
