import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles';

export function Separator(): React.JSX.Element {
  const styles = useStyles(createStyles);
  return <View style={styles.line} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ line: { height: 1, backgroundColor: colors.separator } });
