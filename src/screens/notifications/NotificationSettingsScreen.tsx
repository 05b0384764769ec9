import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Switch } from '../../components/common/Switch';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PermissionBanner } from './components/PermissionBanner';
import { TypeGlyph } from './components/TypeGlyph';
import { useNotificationSettings } from './hooks/useNotificationSettings';
import { NOTIFICATION_TYPES } from './notificationTypes';

export function NotificationSettingsScreen(): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const { query, setTypeEnabled } = useNotificationSettings();
  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader title={t('settings.title')} />
      <QueryBoundary
        query={query}
        errorTitle={t('settings.errorTitle')}
        skeleton={<ListSkeleton rowHeight={60} />}
      >
        {({ disabledTypes }) => (
          <ScrollView contentContainerStyle={styles.content}>
            <OfflineBanner />
            <PermissionBanner />
            <SectionHeader variant="overline" title={t('settings.heading')} style={styles.heading} />
            <Card padding="rows">
              <RowGroup>
                {NOTIFICATION_TYPES.map(type => (
                  <Switch
                    key={type}
                    label={t(`types.${type}.label`)}
                    description={t(`types.${type}.description`)}
                    leading={<TypeGlyph type={type} size={32} />}
                    isOn={!disabledTypes.includes(type)}
                    onChange={isOn => setTypeEnabled(type, isOn)}
                    style={styles.row}
                  />
                ))}
              </RowGroup>
            </Card>
            <AppText variant="caption" color="foregroundSecondary" style={styles.footer}>
              {t('settings.footer')}
            </AppText>
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 16, paddingTop: 8 },
  heading: { marginTop: 10, paddingHorizontal: 4 },
  row: { paddingVertical: 12 },
  footer: { paddingHorizontal: 4 },
});
