export const authErrorStatuses = {
  incorrect_password: 400,
  reauth_required: 400,
} as const;
