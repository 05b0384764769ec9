import React from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { ProTag } from '../common/ProTag';
import { LockedCover } from './LockedCover';
import { placeRowStyles } from './PlaceRow';

interface LockedPlaceRowProps extends Partial<
  Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'style'>
> {
  blurhash?: string | null;
  onPress: () => void;
}

export function LockedPlaceRow({ blurhash, ...rowProps }: LockedPlaceRowProps): React.JSX.Element {
  const { t } = useTranslation('place');
  return (
    <ListRow
      title={t('locked.title')}
      titleVariant="titleMedium"
      subtitle={t('locked.hint')}
      trailing={<ProTag />}
      {...rowProps}
      leading={<LockedCover blurhash={blurhash} style={placeRowStyles.thumbnail} />}
      hasChevron={false}
    />
  );
}
