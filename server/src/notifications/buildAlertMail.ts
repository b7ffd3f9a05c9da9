import type { Language } from '@sagitta/core/auth/schemas.ts';
import { buildAlertPath } from '@sagitta/core/notifications/alertPath.ts';
import type { AdminAlertKind } from '@sagitta/core/notifications/kinds.ts';
import type { AlertTarget } from '@sagitta/core/notifications/schemas.ts';
import type { MailMessage } from '../infrastructure/mail/Mailer.ts';

interface MailTexts {
  kinds: Record<AdminAlertKind, [subject: string, explanation: string]>;
  linkLabel: string;
  footer: string;
}

const TEXTS: Record<Language, MailTexts> = {
  en: {
    kinds: {
      overdue: [
        'A case is overdue',
        'A case has passed its turnaround target.',
      ],
      stat_awaiting_images: [
        'A STAT case has no images yet',
        'A STAT case was ordered, but no image has arrived. Contact the imaging centre.',
      ],
      stat_upload_stalled: [
        'A STAT upload has stalled',
        'The images of a STAT case have stopped arriving. Contact the imaging centre.',
      ],
      stat_not_started: [
        'Nobody has started a STAT case',
        'A STAT case is ready, but nobody has started its report. Assign it, or call a radiologist.',
      ],
      critical_escalated: [
        'A critical result is unacknowledged',
        'The imaging centre hasn’t acknowledged a critical result. Call the centre or the referrer.',
      ],
    },
    linkLabel: 'Open the case:',
    footer: 'You get this message as an admin of this organisation on Sagitta.',
  },
  pl: {
    kinds: {
      overdue: [
        'Badanie po terminie',
        'Minął docelowy czas opisu jednego z badań.',
      ],
      stat_awaiting_images: [
        'Badanie CITO wciąż bez obrazów',
        'Zlecono badanie CITO, ale nie dotarł żaden obraz. Skontaktuj się z pracownią.',
      ],
      stat_upload_stalled: [
        'Przesyłanie badania CITO zatrzymało się',
        'Obrazy badania CITO przestały napływać. Skontaktuj się z pracownią.',
      ],
      stat_not_started: [
        'Nikt nie zaczął opisu badania CITO',
        'Badanie CITO jest gotowe, ale nikt nie zaczął go opisywać. Przydziel je lub zadzwoń do radiologa.',
      ],
      critical_escalated: [
        'Wynik krytyczny bez potwierdzenia',
        'Pracownia nie potwierdziła odbioru wyniku krytycznego. Zadzwoń do pracowni lub do lekarza kierującego.',
      ],
    },
    linkLabel: 'Otwórz badanie:',
    footer:
      'Otrzymujesz tę wiadomość jako administrator tej organizacji w aplikacji Sagitta.',
  },
};

interface AdminAlert extends AlertTarget {
  kind: AdminAlertKind;
  email: string;
  language: Language;
  tenantName: string;
}

export function buildAlertMail(
  alert: AdminAlert,
  publicUrl: string,
): MailMessage {
  const { kinds, linkLabel, footer } = TEXTS[alert.language];
  const [subject, explanation] = kinds[alert.kind];
  const link = `${linkLabel}\n${publicUrl}${buildAlertPath(alert)}`;
  return {
    to: alert.email,
    subject: `${subject} (${alert.tenantName})`,
    text: [explanation, link, footer].join('\n\n'),
  };
}
