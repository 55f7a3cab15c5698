import type { SupportCategory } from '@resort-taxi/domain/contract/support.ts';
import Backpack from 'lucide-react-native/icons/backpack';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { Glyph } from '../ui/icon.tsx';
import type { Tone } from '../ui/tokens.ts';

export const categoryStyles: Record<SupportCategory, { icon: Glyph; tone: Tone }> = {
  lost_item: { icon: Backpack, tone: 'neutral' },
  fare: { icon: ReceiptText, tone: 'neutral' },
  safety: { icon: ShieldAlert, tone: 'danger' },
  other: { icon: MessageCircle, tone: 'neutral' },
};
