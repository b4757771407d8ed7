export const SIGN_IN_TEXTS = {
  en: {
    title: 'Sign in to Voltara',
    request: 'Arnika would like to:',
    scopes: [
      'See the state of your devices',
      'Start and stop charging',
      'Set mode and temperature',
    ],
    account: 'Account name',
    hint: 'Any name works. Each account has a car, a heat pump and an air conditioner.',
    allow: 'Sign in and allow',
    deny: 'Cancel',
  },
  de: {
    title: 'Bei Voltara anmelden',
    request: 'Arnika möchte:',
    scopes: [
      'Den Zustand deiner Geräte sehen',
      'Das Laden starten und stoppen',
      'Modus und Temperatur einstellen',
    ],
    account: 'Kontoname',
    hint: 'Jeder Name funktioniert. Jedes Konto hat ein Auto, eine Wärmepumpe und eine Klimaanlage.',
    allow: 'Anmelden und erlauben',
    deny: 'Abbrechen',
  },
};
