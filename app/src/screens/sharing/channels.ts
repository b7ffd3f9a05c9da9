import i18next from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share-2';
import {
  copyText,
  hasShareSheet,
  openExternalUrl,
  shareText,
} from '../../services/platform/shareChannels';
import { showSuccessToast } from '../../utils/toasts.ts';

interface Channel {
  name: 'copy' | 'email' | 'whatsApp' | 'otherApps';
  icon: LucideIcon;
  /** The message is `url` and nothing else. */
  sendLink: (url: string) => Promise<void>;
}

export const CHANNELS: Channel[] = [
  {
    name: 'copy',
    icon: Copy,
    async sendLink(url) {
      await copyText(url);
      showSuccessToast(i18next.t('sharing.send.copied'));
    },
  },
  {
    name: 'whatsApp',
    icon: MessageCircle,
    // https://wa.me would disclose the token to WhatsApp's web server.
    sendLink: (url) =>
      openExternalUrl(`whatsapp://send?text=${encodeURIComponent(url)}`),
  },
  {
    name: 'email',
    icon: Mail,
    sendLink: (url) =>
      openExternalUrl(`mailto:?body=${encodeURIComponent(url)}`),
  },
  ...(hasShareSheet
    ? [{ name: 'otherApps', icon: Share, sendLink: shareText } as const]
    : []),
];
