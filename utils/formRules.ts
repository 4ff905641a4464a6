import { string } from 'yup';

// The limits are those of server/openapi.yaml.
const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 60;
const CODE_LENGTH = 8;

const NAME_RULE = string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const DISPLAY_NAME_RULE = NAME_RULE.required('Enter your name.');

export const HOUSEHOLD_NAME_RULE = NAME_RULE.required(
  'Give your household a name.',
);

export const EMAIL_RULE = string()
  .trim()
  .required('Enter an email address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter an address like name@example.com.',
    excludeEmptyString: true,
  });

export const CURRENT_PASSWORD_RULE = string().required('Enter your password.');

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const NEW_PASSWORD_RULE = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

/** An invite or reset code, in any letter case and with any spaces or hyphens. */
export const CODE_RULE = string()
  .transform((code?: string) => code?.replace(/[\s-]/g, '').toUpperCase())
  .required('Enter the code.')
  .length(CODE_LENGTH, `The code has ${CODE_LENGTH} letters and numbers.`);
