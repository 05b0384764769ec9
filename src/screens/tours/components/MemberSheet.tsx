import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tour } from '../../../api/generatedApi';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/common/Sheet';

interface MemberSheetProps {
  tour: Tour;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberSheet({ tour, isOpen, onClose }: MemberSheetProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();

  function openProfile(userId: string): void {
    onClose();
    navigation.navigate('MemberProfile', { userId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('memberCount', { count: tour.members.length })}
      subtitle={tour.title}
    >
      <View>
        <RowGroup>
          {tour.members.map(member => (
            <ListRow
              key={member.id}
              title={member.displayName}
              leading={<Avatar user={member} size={40} />}
              value={member.id === tour.ownerId ? t('detail.owner') : undefined}
              onPress={() => openProfile(member.id)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
