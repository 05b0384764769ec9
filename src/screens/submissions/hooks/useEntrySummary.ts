import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CategoryId } from '../../../api/generatedApi';
import type { QueueEntry } from '../../../offline/queue/queueEntry';

interface EntrySummary {
  title: string | undefined;
  content: string;
  categoryId?: CategoryId;
  openEditor?: () => void;
}

export function useEntrySummary({ id: queueEntryId, write }: QueueEntry): EntrySummary {
  const { t } = useTranslation('submissions');
  const navigation = useNavigation();
  switch (write.type) {
    case 'submission':
    case 'submissionEdit':
      return {
        title: write.place.name,
        content:
          write.type === 'submission'
            ? t('content.place', { count: write.photos.length })
            : t('content.edit'),
        categoryId: write.place.categoryId,
        openEditor: () => navigation.navigate('SubmitPlace', { queueEntryId }),
      };
    case 'addedPhotos':
      return {
        title: write.placeName,
        content: t('content.photos', { count: write.photos.length }),
        openEditor: () => navigation.navigate('AddPhotos', { placeId: write.placeId, queueEntryId }),
      };
    case 'placeUpdate':
      return {
        title: write.placeName,
        content: t('types.update'),
        openEditor: () => navigation.navigate('SuggestUpdate', { placeId: write.placeId, queueEntryId }),
      };
    case 'withdrawal':
      return { title: write.placeName, content: t('content.withdrawal') };
    case 'rating':
    case 'report':
      return { title: undefined, content: t(`content.${write.type}`) };
    default:
      return { title: undefined, content: t('content.other') };
  }
}
