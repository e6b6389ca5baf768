const MAIL_TEXTS = {
  de: {
    signUpCode: ({ code, lifetimeMinutes }) => ({
      subject: `${code} ist Ihr Wegwart-Code`,
      text:
        `Willkommen bei Wegwart!\n\nMit dem Code ${code} legen Sie Ihr Konto an. ` +
        `Er gilt ${lifetimeMinutes} Minuten.\n\nWenn Sie kein Konto anlegen wollten, müssen Sie nichts tun.`,
    }),
    accountExists: () => ({
      subject: 'Sie haben bereits ein Wegwart-Konto',
      text:
        'Zu dieser Adresse gibt es bereits ein Konto. Melden Sie sich in der App an oder wählen Sie dort ' +
        '„Passwort vergessen?“.\n\nWenn die Anfrage nicht von Ihnen kam, müssen Sie nichts tun.',
    }),
    resetCode: ({ code, lifetimeMinutes }) => ({
      subject: `${code} ist Ihr Wegwart-Code`,
      text:
        `Mit dem Code ${code} legen Sie ein neues Passwort fest. Er gilt ${lifetimeMinutes} Minuten. ` +
        'Geben Sie ihn nicht weiter.\n\nWenn die Anfrage nicht von Ihnen kam, bleibt Ihr Passwort unverändert.',
    }),
    accountMissing: () => ({
      subject: 'Zu dieser Adresse gibt es kein Wegwart-Konto',
      text:
        'Für diese Adresse wurde ein neues Passwort angefordert, sie hat aber noch kein Konto. Wählen Sie in der ' +
        'App „Konto anlegen“.\n\nWenn die Anfrage nicht von Ihnen kam, müssen Sie nichts tun.',
    }),
  },
  en: {
    signUpCode: ({ code, lifetimeMinutes }) => ({
      subject: `${code} is your Wegwart code`,
      text:
        `Welcome to Wegwart!\n\nUse the code ${code} to create your account. ` +
        `It is valid for ${lifetimeMinutes} minutes.\n\nIf you did not ask for an account, there is nothing to do.`,
    }),
    accountExists: () => ({
      subject: 'You already have a Wegwart account',
      text:
        'This address already has an account. Sign in in the app, or choose "Forgot password?" there.' +
        '\n\nIf the request was not yours, there is nothing to do.',
    }),
    resetCode: ({ code, lifetimeMinutes }) => ({
      subject: `${code} is your Wegwart code`,
      text:
        `Use the code ${code} to set a new password. It is valid for ${lifetimeMinutes} minutes. ` +
        'Do not share it.\n\nIf the request was not yours, your password stays as it is.',
    }),
    accountMissing: () => ({
      subject: 'This address has no Wegwart account',
      text:
        'A new password was requested for this address, but it has no account yet. Choose "Create account" in ' +
        'the app.\n\nIf the request was not yours, there is nothing to do.',
    }),
  },
};

/** Returns `{ subject, text }`. */
export function createVerificationMail({ language = 'de', template, code, lifetimeMinutes }) {
  return MAIL_TEXTS[language][template]({ code, lifetimeMinutes });
}
