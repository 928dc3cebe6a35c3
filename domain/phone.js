import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A Sri Lankan number in any usual spelling as ten digits (`0771234567`), or null. */
export default (typed) => {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'LK', extract: false });
  const isSriLankan = number?.country === 'LK' && number.nationalNumber.length === 9;
  return isSriLankan ? `0${number.nationalNumber}` : null;
};
