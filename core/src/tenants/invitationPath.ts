/** The form that an invitation's link opens. */
export type InvitationTarget =
  { name: 'signIn'; email: string } | { name: 'register'; email: string };

/** The address is in the fragment, which reaches no server or access log. */
export function buildInvitationPath({ name, email }: InvitationTarget): string {
  return `/app/#${new URLSearchParams({ [name]: email }).toString()}`;
}

export function parseInvitationUrl(url: string): InvitationTarget | undefined {
  const [[name, email] = []] = new URLSearchParams(url.split('#')[1]);
  return email && (name === 'signIn' || name === 'register')
    ? { name, email }
    : undefined;
}
