import type { NotificationType } from '../../api/generatedApi';
import type { IconName } from '../../components/common/Icon';
import type { ColorName } from '../../styles';

export const NOTIFICATION_TYPES: NotificationType[] = ['reply', 'approved', 'rejected', 'badge', 'tourJoin'];

export const TYPE_GLYPHS: Record<NotificationType, { icon: IconName; color: ColorName }> = {
  reply: { icon: 'chatbubble', color: 'info' },
  approved: { icon: 'checkmark', color: 'success' },
  rejected: { icon: 'close', color: 'error' },
  badge: { icon: 'ribbon', color: 'ratingFill' },
  tourJoin: { icon: 'trail-sign', color: 'accent' },
};
