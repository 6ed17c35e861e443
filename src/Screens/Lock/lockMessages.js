export const FORGOTTEN_PASSWORD_MESSAGE =
    "A forgotten password can’t be reset. The only way back in is to reinstall Marginbook and restore a backup.";

export const describeLockout = seconds => `Too many tries. Try again in ${seconds} s.`;
