import { ApiError, type ApiErrorCode } from './ApiError';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  network: 'We can’t reach Larderly. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  invalid_request: 'Some of those details aren’t valid. Please check them.',
  invalid_email: 'That doesn’t look like an email address.',
  password_too_long: 'That password is too long. Use 72 characters or fewer.',
  invalid_reset_code: 'That code is wrong or has expired. Ask for a new one.',
  unsupported_image: 'We can’t open that photo. Use a JPEG or a PNG.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_token: 'Please sign in again.',
  wrong_password: 'That password isn’t right.',
  not_a_member: 'You’re no longer in this household.',
  owner_required: 'Only the household’s owner can do that.',
  not_found: 'We couldn’t find that. It may have been removed.',
  invalid_invite_code:
    'That code doesn’t match a household. Check it with the person who invited you.',
  email_taken: 'That email already has an account. Try signing in.',
  already_in_household: 'You’re already in a household. Leave it first.',
  owner_cannot_leave: 'Make another member the owner first.',
  version_conflict:
    'These settings were just changed on another phone. Check them and try again.',
  duplicate_receipt: 'Receipt already added.',
  possible_duplicate_receipt: 'This looks like a receipt you’ve already added.',
  state_conflict:
    'That has changed since you opened it. Please check it again.',
  unit_mismatch: 'That item is now measured in a different unit.',
  limit_exceeded:
    'That’s more than Larderly can hold. Remove some items first.',
  payload_too_large: 'That’s too large to send. A photo can be up to 10 MB.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unavailable: 'Larderly is unavailable right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Please try again.',
};

export function describeErrorCode(code: ApiErrorCode): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** Returns the text that the user sees for anything thrown. */
export function describeError(error: unknown): string {
  return error instanceof ApiError
    ? describeErrorCode(error.code)
    : UNEXPECTED_ERROR_MESSAGE;
}
