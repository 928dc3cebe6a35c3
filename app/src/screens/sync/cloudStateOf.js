const STATES = {
  done: { name: 'done', icon: 'cloud-check', tone: 'good' },
  waiting: { name: 'waiting', icon: 'cloud-upload', tone: 'waiting' },
  attention: { name: 'attention', icon: 'cloud-alert', tone: 'error' },
};

/** Which of the cloud's three states a sync status is in, with the count of changes behind it. */
export default ({ attention, waiting, firstDownloadDone }) => {
  if (attention > 0) return { ...STATES.attention, count: attention };
  if (waiting > 0) return { ...STATES.waiting, count: waiting };
  return firstDownloadDone
    ? { ...STATES.done, count: 0 }
    : { ...STATES.waiting, name: 'downloading', icon: 'cloud-download', count: 0 };
};
