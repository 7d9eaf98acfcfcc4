export const DEV_PASSWORD = 'hayloft-dev';

/** Display names by username. The people are fictional. */
export const DEV_USERS = {
  robin: 'Robin Keller',
  mara: 'Mara Keller',
  jon: 'Jon Okafor',
  asha: 'Asha Singh',
};

export type DevUsername = keyof typeof DEV_USERS;
