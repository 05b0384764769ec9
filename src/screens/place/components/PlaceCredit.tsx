import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';

interface PlaceCreditProps {
  place: Place;
}

export function PlaceCredit({
  place: { author, sourceCredit, createdAt },
}: PlaceCreditProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <View>
      {author && (
        <ListRow
          leading={<Avatar user={author} size={36} />}
          title={t('credit.author', { name: author.displayName })}
          titleVariant="labelLarge"
          subtitle={formatDate(createdAt)}
          onPress={() => navigation.navigate('MemberProfile', { userId: author.id })}
        />
      )}
      {sourceCredit ? (
        <AppText variant="caption" color="foregroundSecondary">
          {t('credit.source', { source: sourceCredit })}
        </AppText>
      ) : null}
    </View>
  );
}
