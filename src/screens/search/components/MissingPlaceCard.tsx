import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInGate } from '../../../auth/useSignInGate';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';

export function MissingPlaceCard(): React.JSX.Element {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon="add" />}
        title={t('missing.title')}
        titleVariant="titleMedium"
        subtitle={t('missing.message')}
        trailing={
          <Button
            size="small"
            variant="tonal"
            label={t('missing.submit')}
            onPress={() => requireSignIn('submit', () => navigation.navigate('SubmitPlace'))}
          />
        }
      />
    </Card>
  );
}
