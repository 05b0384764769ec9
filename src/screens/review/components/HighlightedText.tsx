import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common/AppText';
import { useStyles, type Theme } from '../../../styles';
import { splitEntryInstructions } from '../splitEntryInstructions';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** Marks the phrases of `text` that look like entry instructions. */
export function HighlightedText({ text, ...textProps }: HighlightedTextProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <AppText {...textProps}>
      {splitEntryInstructions(text).map((segment, index) => (
        <Text key={index} style={segment.isFlagged && styles.flagged}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    flagged: {
      color: colors.error,
      backgroundColor: colors.errorContainer,
      fontWeight: '700',
      textDecorationLine: 'underline',
    },
  });
