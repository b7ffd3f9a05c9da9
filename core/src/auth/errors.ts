export const authErrorStatuses = {
  incorrect_password: 400,
  incorrect_code: 400,
  code_expired: 400,
  challenge_expired: 400,
  incorrect_unlock_secret: 400,
  reauth_required: 400,
  invalid_credentials: 401,
  code_not_sent: 503,
} as const;
