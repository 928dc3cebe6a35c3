export default {
  title: 'Sync',
  syncNow: 'Sync now',
  syncing: 'Syncing',
  progress: '%{done} of %{total}',
  lastSync: 'Last synced',
  never: 'Not yet',
  waitingCount: '%{number} waiting',
  review: 'See what to do',
  state: {
    done: 'Everything is sent',
    waiting: 'Waiting to send: %{number}',
    attention: 'Changes that need your attention: %{number}',
    downloading: 'Your records are not all here yet',
  },
  explanation: {
    done: 'All that you saved is on the server.',
    waiting: 'Your changes are safe on this device. They go by themselves when there is a signal.',
    attention: 'The server has not taken these. They stay on this device until you decide.',
    downloading: 'Totals are not final until the download ends.',
  },
  clock: {
    title: 'This device’s clock is wrong',
    message:
      'Set the date and time in its settings. The office must confirm the date of any weighing made until then.',
  },
  attention: {
    title: 'Needs attention',
    empty: 'Nothing needs your attention.',
    correct: 'Correct',
    retry: 'Send again',
    discard: 'Discard',
    discardTitle: 'Discard this?',
    discardRecord: 'This record is only on this device. Once discarded, it cannot be brought back.',
    discardChange: 'Your change is dropped, and the record stays as the server has it.',
  },
  signOut: {
    title: 'Sign out?',
    confirm: 'Sign out',
    allSent: 'Everything is sent. You will need a signal to sign in again.',
    unsent:
      'Changes not yet sent: %{number}. They stay on this device, and go when you next sign in on it.',
  },
  ops: {
    create: 'New',
    update: 'Changed',
    delete: 'Deleted',
    void: 'Voided',
  },
  kinds: {
    centers: 'Centres',
    factories: 'Factory',
    growers: 'Growers',
    leafEntries: 'Leaf book',
    users: 'Account',
    weighings: 'Weighings',
  },
};
