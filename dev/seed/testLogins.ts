export const TEST_LOGIN_PASSWORD = 'wordtide-dev';
export const SAMPLE_ACCESS_CODE = 'WELCOME30';

export const TEST_LOGINS = {
  new: 'has never signed in; starts with onboarding',
  intro: 'in the three-day intro',
  free: 'free after the intro, with a locked course',
  subscriber: 'has the monthly subscription',
  owner: 'free, and has bought one course',
} as const;

export type TestLoginName = keyof typeof TEST_LOGINS;

export function getTestLoginEmail(name: string): string {
  return `${name}@wordtide.test`;
}

export function formatTestLogins(): string {
  return [
    `Test logins (password: ${TEST_LOGIN_PASSWORD})`,
    ...Object.entries(TEST_LOGINS).map(
      ([name, summary]) => `  ${getTestLoginEmail(name).padEnd(26)} ${summary}`,
    ),
    `Access code for 30 days: ${SAMPLE_ACCESS_CODE}`,
  ].join('\n');
}
