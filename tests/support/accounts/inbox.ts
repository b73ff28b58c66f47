import { randomInt } from 'node:crypto';

export function createTestPhoneNumber() {
  return `+4474${randomInt(10_000_000, 20_000_000)}`;
}

/** What the local SMTP server and SMS gateway received for `address`, the newest first. */
export async function readMessages(address) {
  const response = await fetch(`${process.env.DEV_INBOX_URL}/messages`);
  return (await response.json()).filter(({ to }) => to === address);
}

export async function readLatestCode(address) {
  const [message] = await readMessages(address);
  return message.text.match(/\d{6}/)[0];
}

export function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}
