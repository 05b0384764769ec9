import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Radio } from '../../../components/common/Radio';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/common/Sheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appearanceChosen, selectAppearance, type Appearance } from '../../../store/settingsSlice';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(selectAppearance);
  const [isOpen, setIsOpen] = useState(false);

  function chooseAppearance(appearance: Appearance): void {
    dispatch(appearanceChosen(appearance));
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('appearance.title')}
        value={t(`appearance.${selectedAppearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('appearance.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('appearance.title')}>
          <RowGroup>
            {APPEARANCES.map(appearance => (
              <Radio
                key={appearance}
                label={t(`appearance.${appearance}`)}
                isSelected={appearance === selectedAppearance}
                onSelect={() => chooseAppearance(appearance)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
