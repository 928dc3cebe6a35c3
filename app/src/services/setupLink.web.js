import { SETUP_FRAGMENT } from '@tea-grower/domain/accountForms';

const KEPT_AS = 'setupSecret';

const isSetupLink = () => window.location.hash.startsWith(SETUP_FRAGMENT);

// Before navigation reads the address, the secret leaves it for this tab's own storage.
if (isSetupLink()) {
  sessionStorage.setItem(KEPT_AS, window.location.hash.slice(SETUP_FRAGMENT.length));
  window.history.replaceState(null, '', '/?screen=Setup');
}

// Pasted into a tab that already shows the app, a link changes only the fragment.
window.addEventListener('popstate', (event) => {
  if (!isSetupLink()) return;
  event.stopImmediatePropagation();
  window.location.reload();
});

export default () => sessionStorage.getItem(KEPT_AS);
