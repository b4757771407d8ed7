import { saveLanguage } from '../api/auth';
import i18n from '../i18n';
import { createPersistedStore } from './createPersistedStore';
import { invalidateResources } from './resourceCache';
import { getToken } from './session';

const useLanguageSetting = createPersistedStore({
  storageKey: 'language',
  version: 1,
  initialState: {
    // null follows the device.
    chosenLanguage: null,
    // Whether the account, and so the e-mails, has the app's language.
    isSynced: true,
  },
});

let lastSync = Promise.resolve();

export async function restoreLanguage(deviceLanguage) {
  await useLanguageSetting.persist.rehydrate();
  const { chosenLanguage } = useLanguageSetting.getState();
  await i18n.changeLanguage(chosenLanguage ?? deviceLanguage);
}

export async function chooseLanguage(language) {
  useLanguageSetting.setState({ chosenLanguage: language, isSynced: false });
  await i18n.changeLanguage(language);
  await syncLanguage();
}

export function compareAccountLanguage(accountLanguage) {
  useLanguageSetting.setState({ isSynced: accountLanguage === i18n.language });
}

async function sendUnsyncedLanguage() {
  if (useLanguageSetting.getState().isSynced || !getToken()) {
    return;
  }
  const { language } = i18n;
  try {
    await saveLanguage(language);
  } catch {
    // isSynced stays false, so the next reconnect or start tries again.
    return;
  }
  compareAccountLanguage(language);
  // Cached responses contain text in the previous language.
  invalidateResources();
}

/** Sends a changed language to the server. Calls run in turn, so the last wins. */
export function syncLanguage() {
  lastSync = lastSync.then(sendUnsyncedLanguage);
  return lastSync;
}
