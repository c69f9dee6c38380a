import { z } from 'zod';

export const VIN_LENGTH = 17;

const VIN_SHAPE = /^[A-HJ-NPR-Z0-9]{17}$/;
const CHECK_DIGIT_INDEX = 8;
// 49 CFR 565.15: a character's value is its place in this row, modulo 10.
const CHARACTER_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** The same 17 characters with the right check digit in position 9. */
export function withCheckDigit(vin: string): string {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (CHARACTER_VALUES.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin.slice(0, CHECK_DIGIT_INDEX) + '0123456789X'.charAt(sum % 11) + vin.slice(CHECK_DIGIT_INDEX + 1);
}

export function isValidVin(text: string): boolean {
  return VIN_SHAPE.test(text) && withCheckDigit(text) === text;
}

/** Typed or pasted text without its spaces and hyphens. Only a–z is raised, since "ß" would become "SS". */
export function tidyVin(text: string): string {
  return text.replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export type TypedVin =
  | { vin: string; fault?: undefined }
  | {
      vin?: undefined;
      fault: 'character' | 'letter' | 'short' | 'long' | 'checkDigit';
      message: string;
      /** A valid VIN that the owner probably meant. Offer it; never apply it unasked. */
      suggestion?: string;
    };

export function readTypedVin(text: string): TypedVin {
  const tidy = tidyVin(text);
  const stray = /[^A-Z0-9]/u.exec(tidy)?.[0];
  if (stray) return { fault: 'character', message: `A VIN has only letters and digits, so “${stray}” can't be in it.` };

  const lookalike = /[IOQ]/.exec(tidy)?.[0];
  if (lookalike) {
    const suggestion = readScannedVin(tidy) ?? readScannedVin(tidy.replace(/[OQ]/g, '0').replace(/I/g, '1'));
    return { fault: 'letter', message: `A VIN has no letter ${lookalike}.`, ...(suggestion && { suggestion }) };
  }
  if (tidy.length !== VIN_LENGTH) {
    const fault = tidy.length < VIN_LENGTH ? 'short' : 'long';
    return { fault, message: `A VIN has ${VIN_LENGTH} characters. This has ${tidy.length}.` };
  }
  if (!isValidVin(tidy)) {
    return {
      fault: 'checkDigit',
      message: "The check digit doesn't match, so a character is wrong. Compare it with the label.",
    };
  }
  return { vin: tidy };
}

const CODE_39_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

function code39CheckCharacter(text: string): string {
  const sum = [...text].reduce((total, character) => total + CODE_39_CHARACTERS.indexOf(character), 0);
  return CODE_39_CHARACTERS.charAt(sum % CODE_39_CHARACTERS.length);
}

/**
 * The VIN in a barcode's text, or null for any other barcode. Only known shapes are read, because a stray slice of
 * long text passes the check digit one time in eleven.
 */
export function readScannedVin(scanned: string): string | null {
  const shape = /^(I?)([A-HJ-NPR-Z0-9]{17})(.*)$/s.exec(scanned.trim().toUpperCase());
  if (!shape) return null;
  const [, importMark = '', vin = '', rest = ''] = shape;
  const endsAfterVin = rest === '' || /^[,;|\s]/.test(rest) || rest === code39CheckCharacter(importMark + vin);
  return endsAfterVin && isValidVin(vin) ? vin : null;
}

/** Maker, description, check digit with year and plant, and serial number: short runs that are easy to read aloud. */
export function vinGroups(vin: string): string[] {
  return [vin.slice(0, 3), vin.slice(3, 8), vin.slice(8, 11), vin.slice(11)];
}

/** Takes a VIN as typed, and gives it tidy. */
export const vinSchema = z
  .string()
  .max(100)
  .overwrite(tidyVin)
  .check((context) => {
    const typed = readTypedVin(context.value);
    if (typed.fault) context.issues.push({ code: 'custom', message: typed.message, input: context.value });
  });
