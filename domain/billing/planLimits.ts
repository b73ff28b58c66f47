/** Per user and local date. The intro's limit is lower because anyone can register again. */
export const DAILY_AI_REQUEST_LIMITS = { free: 10, intro: 50, premium: 300 } as const;
