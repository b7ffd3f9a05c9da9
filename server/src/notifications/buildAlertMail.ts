import type { Language } from '@sagitta/core/auth/schemas.ts';
import { buildAlertPath } from '@sagitta/core/notifications/alertPath.ts';
import type { AdminAlertKind } from '@sagitta/core/notifications/kinds.ts';
import type { AlertTarget } from '@sagitta/core/notifications/schemas.ts';
import type { MailMessage } from '../infrastructure/mail/Mailer.ts';

interface MailTexts {
  kinds: Record<AdminAlertKind, [subject: string, explanation: string]>;
  caseLinkLabel: string;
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
      stat_needs_review: [
        'A STAT study still needs review',
        'A STAT study has arrived, but no radiologist sees it until someone confirms its patient. Review it, or call the imaging centre.',
      ],
      gateway_offline: [
        'A gateway is offline',
        'An imaging centre’s gateway has stopped reporting, so its studies may not be arriving. Contact the centre.',
      ],
      gateway_stalled: [
        'A gateway can’t forward studies',
        'An imaging centre’s gateway is running, but can’t reach its Orthanc or keeps failing to send a study. Contact the centre.',
      ],
      study_refused: [
        'A scanner’s study was refused',
        'An imaging centre sent a study, but Sagitta couldn’t take any of its files. The centre may not know, so contact it.',
      ],
    },
    caseLinkLabel: 'Open the case:',
    linkLabel: 'See the details:',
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
      stat_needs_review: [
        'Badanie CITO wciąż czeka na weryfikację',
        'Dotarło badanie CITO, ale radiolog zobaczy je dopiero po potwierdzeniu pacjenta. Zweryfikuj je lub zadzwoń do pracowni.',
      ],
      gateway_offline: [
        'Brak połączenia z bramką',
        'Bramka jednej z pracowni przestała się zgłaszać, więc badania mogą nie docierać. Skontaktuj się z pracownią.',
      ],
      gateway_stalled: [
        'Bramka nie może przesłać badań',
        'Bramka jednej z pracowni działa, ale Orthanc nie odpowiada lub wysyłanie badania wciąż się nie udaje. Skontaktuj się z pracownią.',
      ],
      study_refused: [
        'Odrzucono badanie z aparatu',
        'Pracownia wysłała badanie, ale Sagitta nie mogła przyjąć żadnego z jego plików. Pracownia może o tym nie wiedzieć, więc skontaktuj się z nią.',
      ],
    },
    caseLinkLabel: 'Otwórz badanie:',
    linkLabel: 'Zobacz szczegóły:',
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
  const { kinds, caseLinkLabel, linkLabel, footer } = TEXTS[alert.language];
  const [subject, explanation] = kinds[alert.kind];
  const link = `${alert.caseId ? caseLinkLabel : linkLabel}\n${publicUrl}${buildAlertPath(alert)}`;
  return {
    to: alert.email,
    subject: `${subject} (${alert.tenantName})`,
    text: [explanation, link, footer].join('\n\n'),
  };
}
