import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { LegalDocument, RootScreenProps } from '../../navigation/routes';
import { SupportContact } from './SupportContact';

const DOCUMENTS: LegalDocument[] = ['terms', 'privacy', 'contact'];

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>): React.JSX.Element {
  const { document } = route.params;
  const { t } = useTranslation('legal');
  const sections: Record<string, { title: string; body: string }> = t(`${document}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader title={t(`${document}.title`)} />
      <View style={styles.switcher}>
        <SegmentedControl
          options={DOCUMENTS.map(value => ({ value, label: t(`${value}.shortTitle`) }))}
          value={document}
          onChange={value => navigation.setParams({ document: value })}
        />
      </View>
      {/* The key returns the scroll position to the top for each document. */}
      <ScrollView key={document} contentContainerStyle={styles.content}>
        {document === 'contact' && <SupportContact />}
        {Object.entries(sections).map(([id, { title, body }]) => (
          <View key={id} style={styles.section}>
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            <AppText variant="bodyLarge" color="foregroundSecondary" selectable>
              {body}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: 16, paddingBottom: 8 },
  content: { gap: 24, paddingHorizontal: 20, paddingVertical: 16 },
  section: { gap: 6 },
});
