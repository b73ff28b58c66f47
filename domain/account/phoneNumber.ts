import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
} from 'libphonenumber-js/mobile';

/**
 * Returns `text` in E.164 format, or null unless it is a valid mobile number. `regionCode` (ISO 3166) applies
 * to a number without a calling code.
 */
export function parseMobileNumber(text: string, regionCode = ''): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(regionCode) ? regionCode : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberWithError(e164Number).formatInternational();
}

/** Returns '' for a number that belongs to no region, such as a satellite phone's. */
export function getPhoneRegionCode(e164Number: string): string {
  return parsePhoneNumberWithError(e164Number).country ?? '';
}

/** The start of an international number in `regionCode`, such as "+44 ". */
export function getDialingPrefix(regionCode: string): string {
  return isSupportedCountry(regionCode) ? `+${getCountryCallingCode(regionCode)} ` : '+';
}
