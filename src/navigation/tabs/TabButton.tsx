import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { PressableScale } from '../../components/common/PressableScale';
import type { TabParamList } from '../routes';

const TAB_ICONS = { Map: 'map', Discover: 'compass', Feed: 'chatbubbles', Tours: 'trail-sign' } as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onSelect(name: keyof TabParamList): void;
}

export function TabButton({ name, isSelected, onSelect }: TabButtonProps): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const color = isSelected ? 'accent' : 'foregroundSecondary';
  const icon = TAB_ICONS[name];
  return (
    <PressableScale
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
