import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { type Theme, useStyles } from '../../../styles';

export function StatusBadge({ isSuccess }: { isSuccess: boolean }): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <Icon
        name={isSuccess ? 'checkmark-circle' : 'close-circle'}
        size={20}
        color={isSuccess ? 'success' : 'error'}
      />
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    badge: {
      width: 20,
      height: 20,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
  });
