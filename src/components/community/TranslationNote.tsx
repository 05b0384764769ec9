import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { TextLink } from '../common/TextLink';

interface TranslationNoteProps {
  icon?: IconName;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function TranslationNote({
  icon = 'language-outline',
  message,
  action,
}: TranslationNoteProps): React.JSX.Element {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color="foregroundSecondary" style={styles.icon} />
      <View style={styles.texts}>
        {message !== undefined && (
          <AppText variant="caption" color="foregroundSecondary" style={styles.message}>
            {message}
          </AppText>
        )}
        {action && <TextLink {...action} variant="labelSmall" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 4 },
  icon: { marginTop: 1 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  message: { flexShrink: 1 },
});
