/** The demo hub's people. The first owns it. */
export const demoRoles = ['First AD', 'Key Grip', 'First AC', 'Set Medic'] as const;

/** In no hub, and on the Free plan with the trial unused. */
const NEWCOMER = 'Newcomer';

export const loginRoles = [...demoRoles, NEWCOMER] as const;

export const LOGIN_PATH = '/dev/login';
