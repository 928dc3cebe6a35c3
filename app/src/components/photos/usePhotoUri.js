import { useEffect, useState } from 'react';
import { useApi, usePhotos, useSyncStatus } from '../../redux/hooks';
import dataUriOf from '../../services/photos/dataUriOf';

/** A photo as `{ uri }`, from this device or else the server, or `{ failed }`. It retries after a sync. */
export default (url) => {
  const api = useApi();
  const photos = usePhotos();
  const lastSyncAt = useSyncStatus('lastSyncAt');
  const [state, setState] = useState({});
  const [failedAfter, setFailedAfter] = useState();
  if (state.failed && failedAfter !== lastSyncAt) setFailedAfter(lastSyncAt);

  useEffect(() => {
    if (!photos) return;
    const load = async () =>
      (await photos.heldUriOf(url)) ?? dataUriOf(await api.get(url, { responseType: 'blob' }));
    load().then(
      (uri) => setState({ uri }),
      () => setState({ failed: true }),
    );
  }, [api, photos, url, failedAfter]);

  return state;
};
