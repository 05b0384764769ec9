import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BoundingBox } from '../../../services/geo';
import { useStyles, type Theme } from '../../../styles';
import type { WorldPoint } from '../../../utils/geo/mercator';
import { CORNERS, getBboxSizeMeters, type Corner, type Frame } from '../frame';
import { CornerHandle } from './CornerHandle';
import { FrameMask } from './FrameMask';

const LABEL_HEIGHT = 28;
/** Wider than any label, so that a narrow frame does not wrap it. */
const LABEL_ROW_WIDTH = 260;

interface FrameEditorProps {
  frame: Frame;
  bbox: BoundingBox;
  onCornerMove: (corner: Corner, position: WorldPoint) => void;
}

export function FrameEditor({ frame, bbox, onCornerMove }: FrameEditorProps): React.JSX.Element {
  const { t } = useTranslation('regions');
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();
  const { width, height } = getBboxSizeMeters(bbox);
  const dimensions = t('draw.dimensions', { width: formatDistance(width), height: formatDistance(height) });
  const labelPosition = {
    left: (frame.left + frame.right - LABEL_ROW_WIDTH) / 2,
    top: frame.bottom - LABEL_HEIGHT / 2,
  };

  return (
    <>
      <FrameMask frame={frame} />
      <View style={[styles.labelRow, labelPosition]}>
        <View style={styles.label}>
          <AppText variant="labelSmall" color="onForeground" maxFontSizeMultiplier={1.4}>
            {dimensions}
          </AppText>
        </View>
      </View>
      {(Object.keys(CORNERS) as Corner[]).map(corner => (
        <CornerHandle
          key={corner}
          corner={corner}
          frame={frame}
          valueText={dimensions}
          onMove={onCornerMove}
        />
      ))}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    labelRow: { position: 'absolute', width: LABEL_ROW_WIDTH, alignItems: 'center', pointerEvents: 'none' },
    label: {
      minHeight: LABEL_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: spacing.space12,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.foreground,
    },
  });
