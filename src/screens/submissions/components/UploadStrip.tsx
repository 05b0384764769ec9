import React from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { getLocalPaths } from '../../../offline/photos/photo';
import { getWritePhotos, type QueueEntry } from '../../../offline/queue/queueEntry';
import { selectUploadProgress } from '../../../offline/queue/queueSlice';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { StatusBadge } from './StatusBadge';
import { type Thumbnail, ThumbnailStrip } from './ThumbnailStrip';

interface UploadStripProps {
  entry: QueueEntry;
  isSending: boolean;
}

/** The upload state of each photo. It renders nothing before the first upload has started. */
export function UploadStrip({ entry, isSending }: UploadStripProps): React.JSX.Element | null {
  const { t } = useTranslation('submissions');
  const { files } = useServices();
  const progress = useAppSelector(selectUploadProgress);
  const paths = getLocalPaths(getWritePhotos(entry.write));
  const currentPath = isSending ? paths.find(path => !entry.uploads[path]?.mediaId) : undefined;

  function createThumbnail(path: string, index: number): Thumbnail {
    const thumbnail = { key: path, uri: files.getUri(path), isDimmed: true, badge: null };
    const position = index + 1;
    if (entry.uploads[path]?.mediaId) {
      return {
        ...thumbnail,
        label: t('upload.done', { position }),
        isDimmed: false,
        badge: <StatusBadge isSuccess />,
      };
    }
    if (path !== currentPath) {
      const isRefused = path === entry.error?.photoPath;
      return {
        ...thumbnail,
        label: t('upload.waiting', { position }),
        badge: isRefused && <StatusBadge isSuccess={false} />,
      };
    }
    const fraction = progress?.photoPath === path ? progress.fraction : 0;
    const label = t('upload.running', { position, fraction });
    const badge = (
      <>
        <AppText variant="labelSmall" color="onOverlay" isCentered maxFontSizeMultiplier={1.2}>
          {t('upload.percentage', { fraction })}
        </AppText>
        <ProgressBar
          progress={fraction}
          label={label}
          color="onOverlay"
          trackColor="proSeparator"
          height={4}
        />
      </>
    );
    return { ...thumbnail, label, badge };
  }

  return paths.some(path => entry.uploads[path]) ? (
    <ThumbnailStrip thumbnails={paths.map(createThumbnail)} />
  ) : null;
}
