import { StackActions, useNavigation } from '@react-navigation/native';
import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProGate } from '../../../auth/useProGate';
import { BareTextInput } from '../../../components/common/BareTextInput';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { hasEnoughSpace } from '../../../offline/regions/downloadRegion';
import { regionAdded, selectRegions } from '../../../offline/regions/regionsSlice';
import type { BoundingBox } from '../../../services/geo';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../../styles';
import { useFreeBytes } from '../hooks/useFreeBytes';
import { useRegionEstimate } from '../hooks/useRegionEstimate';
import { EstimateSummary } from './EstimateSummary';

const MAX_NAME_LENGTH = 80;

interface DownloadPanelProps {
  bbox: BoundingBox | undefined;
  initialName?: string;
}

export function DownloadPanel({ bbox, initialName }: DownloadPanelProps): React.JSX.Element {
  const { t } = useTranslation(['regions', 'common']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { requirePro } = useProGate();
  const nameRef = useRef<TextInput>(null);
  const isSubmittedRef = useRef(false);
  const regionCount = useAppSelector(state => selectRegions(state).length);
  const defaultName = initialName ?? t('draw.defaultName', { number: regionCount + 1 });
  const [name, setName] = useState(defaultName);
  const freeBytes = useFreeBytes();
  const state = useRegionEstimate(bbox);
  const estimate = state.status === 'loaded' ? state.estimate : undefined;
  const lacksSpace =
    estimate !== undefined &&
    freeBytes !== undefined &&
    !hasEnoughSpace(freeBytes, estimate.tileBytes + estimate.placeBytes);

  function startDownload(): void {
    // The button stays on screen while the screen slides out, so a second tap can arrive.
    if (bbox && estimate && !isSubmittedRef.current) {
      isSubmittedRef.current = true;
      dispatch(regionAdded(name.trim() || defaultName, bbox, estimate));
      navigation.dispatch(StackActions.popTo('OfflineRegions'));
    }
  }

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <View style={styles.nameRow}>
        <BareTextInput
          ref={nameRef}
          aria-label={t('draw.name')}
          value={name}
          placeholder={defaultName}
          maxLength={MAX_NAME_LENGTH}
          maxFontSizeMultiplier={1.4}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={setName}
          style={styles.name}
        />
        <IconButton
          icon="create-outline"
          label={t('common:actions.edit')}
          color="foregroundSecondary"
          onPress={() => nameRef.current?.focus()}
        />
      </View>
      <EstimateSummary state={state} freeBytes={freeBytes} lacksSpace={lacksSpace} />
      <Button
        label={t('draw.download')}
        icon="cloud-download-outline"
        isDisabled={!estimate || lacksSpace}
        onPress={() => requirePro('offlineRegions', startDownload)}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing, typography }: Theme) =>
  StyleSheet.create({
    panel: {
      ...shadows.shadowHigh,
      gap: spacing.space12,
      paddingHorizontal: spacing.space20,
      paddingTop: spacing.space12,
      borderTopLeftRadius: radii.radius32,
      borderTopRightRadius: radii.radius32,
      backgroundColor: colors.cardBackground,
    },
    nameRow: { flexDirection: 'row', alignItems: 'center' },
    name: { ...typography.headlineMedium, flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  });
