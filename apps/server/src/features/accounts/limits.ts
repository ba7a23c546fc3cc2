export const SIGN_UPS_PER_ADDRESS = { name: 'sign-up', attempts: 100, perMinutes: 15 };
export const SIGN_INS_PER_ADDRESS = { name: 'sign-in', attempts: 200, perMinutes: 15 };
// The tight limit is for one address too, so that one stranger cannot lock a shopkeeper out.
export const GUESSES_PER_GUESSER = { name: 'guess', attempts: 10, perMinutes: 15 };
export const GUESSES_PER_ACCOUNT = { name: 'guess-anywhere', attempts: 100, perMinutes: 60 };
export const RESETS_PER_ADDRESS = { name: 'reset', attempts: 30, perMinutes: 15 };
export const RESETS_PER_ACCOUNT = { name: 'reset-mail', attempts: 5, perMinutes: 60 };
