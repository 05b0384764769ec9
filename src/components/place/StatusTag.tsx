import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '../../styles';
import type { IconName } from '../common/Icon';
import { Tag } from '../common/Tag';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
  hidden: { tone: 'neutral', icon: 'eye-off-outline' },
  removed: { tone: 'neutral', icon: 'remove-circle-outline' },
  queued: { tone: 'info', icon: 'cloud-offline-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

type TagStatus = keyof typeof STATUS_STYLES;

interface StatusTagProps {
  /** A review status, or the state of a write in the offline queue. */
  status: TagStatus;
  /** Replaces the status name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function StatusTag({ status, label, style }: StatusTagProps): React.JSX.Element {
  const { t } = useTranslation('place');
  return <Tag {...STATUS_STYLES[status]} label={label ?? t(`statuses.${status}`)} style={style} />;
}
