// These texts are outside the app's catalogues because the server pushes them too.
import type { Language } from '../auth/schemas.ts';
import type { Priority } from '../cases/schemas.ts';
import { buildAlertPath } from './alertPath.ts';
import { isAlarm, type AlertSubject, type NotificationKind } from './kinds.ts';
import { alertTargetSchema, type AlertTarget } from './schemas.ts';

/** The file in the app's assets that app.json bundles for notifications. */
export const ALARM_SOUND_FILE = 'alarm.wav';

export const ANDROID_CHANNEL_IDS = { alarm: 'alarms', update: 'updates' };

interface AlertTexts {
  titles: Record<Exclude<NotificationKind, 'urgent'>, string>;
  waitingTitles: Record<Priority, string>;
  awaitingImagesTitles: Record<Priority, string>;
  body: string;
  statBody: string;
  bodyWithoutCase: string;
}

const TEXTS: Record<Language, AlertTexts> = {
  en: {
    titles: {
      new: 'New case assigned to you',
      pending: 'Case still pending',
      images_added: 'New images arrived',
      preliminary_signed: 'Preliminary report ready',
      final_signed: 'Final report ready',
      addendum_signed: 'Addendum added to a report',
      entered_in_error: 'Report withdrawn: entered in error',
      message: 'New message',
      case_shared: 'Case shared with you',
      critical_result: 'Critical result',
      findings_changed: 'Findings changed',
      critical_escalated: 'Critical result not acknowledged',
      overdue: 'Case overdue',
      stat_awaiting_images: 'STAT case has no images yet',
      stat_upload_stalled: 'STAT upload stalled',
      stat_not_started: 'STAT case not started',
      study_needs_review: 'Received study needs review',
      study_incomplete: 'Received study isn’t ready to read',
      stat_needs_review: 'STAT study still needs review',
      gateway_offline: 'Gateway offline',
      gateway_stalled: 'Gateway can’t forward studies',
      study_refused: 'A scanner’s study was refused',
    },
    waitingTitles: {
      stat: 'STAT case waiting',
      urgent: 'Urgent case waiting',
      routine: 'Case waiting',
    },
    awaitingImagesTitles: {
      stat: 'STAT case: images to follow',
      urgent: 'Urgent case: images to follow',
      routine: 'New case: images to follow',
    },
    body: 'Open Sagitta to see the case.',
    statBody: 'Open Sagitta to see the STAT case.',
    bodyWithoutCase: 'Open Sagitta to see the details.',
  },
  pl: {
    titles: {
      new: 'Przydzielono Ci nowe badanie',
      pending: 'Badanie wciąż czeka na opis',
      images_added: 'Dodano nowe obrazy',
      preliminary_signed: 'Opis wstępny jest gotowy',
      final_signed: 'Opis ostateczny jest gotowy',
      addendum_signed: 'Do opisu dodano aneks',
      entered_in_error: 'Opis wycofany: wprowadzono omyłkowo',
      message: 'Nowa wiadomość',
      case_shared: 'Udostępniono Ci badanie',
      critical_result: 'Wynik krytyczny',
      findings_changed: 'Zmiana rozpoznania',
      critical_escalated: 'Wynik krytyczny bez potwierdzenia',
      overdue: 'Badanie po terminie',
      stat_awaiting_images: 'Badanie CITO wciąż bez obrazów',
      stat_upload_stalled: 'Przesyłanie CITO zatrzymane',
      stat_not_started: 'Nierozpoczęte badanie CITO',
      study_needs_review: 'Odebrane badanie wymaga weryfikacji',
      study_incomplete: 'Odebrane badanie nie jest gotowe do opisu',
      stat_needs_review: 'Badanie CITO wciąż czeka na weryfikację',
      gateway_offline: 'Brak połączenia z bramką',
      gateway_stalled: 'Bramka nie może przesłać badań',
      study_refused: 'Odrzucono badanie z aparatu',
    },
    waitingTitles: {
      stat: 'Czeka badanie CITO',
      urgent: 'Czeka pilne badanie',
      routine: 'Czeka badanie',
    },
    awaitingImagesTitles: {
      stat: 'Badanie CITO: obrazy w drodze',
      urgent: 'Pilne badanie: obrazy w drodze',
      routine: 'Nowe badanie: obrazy w drodze',
    },
    body: 'Otwórz aplikację Sagitta, aby zobaczyć badanie.',
    statBody: 'Otwórz aplikację Sagitta, aby zobaczyć badanie CITO.',
    bodyWithoutCase: 'Otwórz aplikację Sagitta, aby zobaczyć szczegóły.',
  },
};

export function getAlertTitle(
  { kind, priority, caseStatus }: AlertSubject,
  language: Language,
): string {
  const { titles, waitingTitles, awaitingImagesTitles } = TEXTS[language];
  if (kind !== 'urgent') return titles[kind];
  return caseStatus === 'uploading'
    ? awaitingImagesTitles[priority]
    : waitingTitles[priority];
}

/** A system notification, pushed or local. It holds fixed texts and ids only. */
export interface AlertMessage {
  title: string;
  body: string;
  isAlarm: boolean;
  target: AlertTarget;
  /** Opens `target` in a new browser window. */
  path: string;
}

export function buildAlertMessage(
  alert: AlertSubject & AlertTarget,
  language: Language,
): AlertMessage {
  const texts = TEXTS[language];
  const caseBody = alert.priority === 'stat' ? texts.statBody : texts.body;
  return {
    title: getAlertTitle(alert, language),
    body: alert.caseId ? caseBody : texts.bodyWithoutCase,
    isAlarm: isAlarm(alert),
    target: alertTargetSchema.parse(alert),
    path: buildAlertPath(alert),
  };
}

export function getAndroidChannelId(message: AlertMessage): string {
  return ANDROID_CHANNEL_IDS[message.isAlarm ? 'alarm' : 'update'];
}
