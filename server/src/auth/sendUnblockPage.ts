import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { Request, Response } from 'express';

type PageState = 'unconfirmed' | 'confirmed' | 'expired';
type PageTexts = Record<
  PageState,
  [heading: string, body: string, action: string]
>;

const TEXTS: Record<Language, PageTexts> = {
  en: {
    unconfirmed: [
      'Unblock your account',
      'After too many attempts, Sagitta pauses sign-in and password resets for an account. Lift the pause for the network that this device is on. It stays in place for everyone else.',
      'Unblock on this network',
    ],
    confirmed: [
      'You can try again',
      'Stay on this network, go back to Sagitta, and sign in or reset your password.',
      'Open Sagitta',
    ],
    expired: [
      'This link has expired',
      'Use the link in your newest e-mail from Sagitta, or ask for a password reset to get a new one.',
      'Open Sagitta',
    ],
  },
  pl: {
    unconfirmed: [
      'Odblokuj swoje konto',
      'Po zbyt wielu próbach Sagitta wstrzymuje logowanie i resetowanie hasła do konta. Zdejmij blokadę dla sieci, z której korzysta to urządzenie. Dla pozostałych nadal będzie obowiązywać.',
      'Odblokuj w tej sieci',
    ],
    confirmed: [
      'Możesz spróbować ponownie',
      'Pozostań w tej sieci, wróć do aplikacji Sagitta i zaloguj się lub zresetuj hasło.',
      'Otwórz aplikację Sagitta',
    ],
    expired: [
      'Ten link wygasł',
      'Użyj linku z najnowszej wiadomości z aplikacji Sagitta lub poproś o zresetowanie hasła, aby otrzymać nowy.',
      'Otwórz aplikację Sagitta',
    ],
  },
};

const STYLE = `
body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #0D0D0D; color: #FFF; font: 16px/1.5 system-ui, sans-serif }
main { max-width: 380px; margin: 20px; padding: 28px; border-radius: 20px; background: #1A1A1A }
header { color: #46B7C6; font-weight: 700 }
h1 { margin: 16px 0 8px; font-size: 24px; line-height: 1.25 }
p { margin: 0 0 24px; color: #B8B8B8 }
a, button { display: block; box-sizing: border-box; width: 100%; padding: 12px; border: 0; border-radius: 12px; background: #46B7C6; color: #0D0D0D; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
a:active, button:active { opacity: 0.8 }`;

/** Only its button confirms the link, since mail filters open links too. */
export function sendUnblockPage(
  { request, response }: { request: Request; response: Response },
  state: PageState,
): void {
  const language = request.acceptsLanguages('en', 'pl') === 'pl' ? 'pl' : 'en';
  const [heading, body, action] = TEXTS[language][state];
  const control =
    state === 'unconfirmed'
      ? `<form method="post"><button>${action}</button></form>`
      : `<a href="/app/">${action}</a>`;
  response.status(state === 'expired' ? 404 : 200).send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<title>${heading} · Sagitta</title>
<style>${STYLE}</style>
<main><header>Sagitta</header><h1>${heading}</h1><p>${body}</p>${control}</main>
</html>`);
}
