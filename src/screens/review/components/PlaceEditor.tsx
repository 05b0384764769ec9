import React from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Switch } from '../../../components/common/Switch';
import type { PlaceEdits } from '../hooks/usePlaceEdits';
import { FactsCard } from './FactsCard';

export function PlaceEditor({ edits }: { edits: PlaceEdits }): React.JSX.Element {
  const { t } = useTranslation('review');
  return (
    <>
      <FactsCard place={edits.editedPlace} changes={edits.changes} onChange={edits.addChanges} />
      <Card padding="rows">
        <Switch
          label={t('detail.proOnly')}
          description={t('detail.proOnlyHint')}
          leading={<Icon name="diamond-outline" size={22} />}
          isOn={edits.editedPlace.proOnly}
          onChange={edits.setProOnly}
        />
      </Card>
    </>
  );
}
