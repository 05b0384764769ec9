import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { BaseMap } from '../../../components/map/BaseMap';
import { MarkerLayer } from '../../../components/map/MarkerLayer';
import { getMarkerGrid } from '../../../components/map/markers/markerGrid';
import { useMapMarkers } from '../../../components/map/markers/useMapMarkers';
import { UserPositionMarker } from '../../../components/map/UserPositionMarker';
import { DUPLICATE_RADIUS_METERS } from '../../../components/place/duplicateRadius';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { Coordinates } from '../../../services/geo';
import { useServices } from '../../../services/ServicesContext';
import { type Theme, useStyles, useTheme } from '../../../styles';
import { usePinLocation } from '../hooks/usePinLocation';
import { CenterPin } from './CenterPin';
import { StepHeader } from './StepHeader';

const PANEL_OVERLAP = 32;
const RING_ALPHA_HEX = '22';

interface LocationStepProps {
  title: string;
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
}

export function LocationStep({ title, initialPin, onConfirm }: LocationStepProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const { MapCircle } = useServices().map;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { position } = useDeviceLocation();
  const location = usePinLocation(initialPin);
  const grid = useMemo(() => location.viewport && getMarkerGrid(location.viewport), [location.viewport]);
  const { markers } = useMapMarkers(grid);

  function confirmPin(): void {
    const pin = location.resolvePin();
    if (pin) {
      onConfirm(pin);
    }
  }

  return (
    <Screen background="cardBackground">
      <StepHeader title={title} step="location" />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.map}>
          <BaseMap
            ref={location.mapRef}
            initialCamera={location.initialCamera}
            attributionInset={PANEL_OVERLAP}
            onViewportChange={location.handleViewportChange}
          >
            <MapCircle
              center={location.pin}
              radiusMeters={DUPLICATE_RADIUS_METERS}
              strokeColor={colors.accent}
              fillColor={colors.accent + RING_ALPHA_HEX}
            />
            <MarkerLayer markers={markers} />
            {position && <UserPositionMarker position={position} />}
          </BaseMap>
          <CenterPin />
          <Button
            label={t('location.useDevice')}
            icon="navigate-outline"
            variant="floating"
            size="small"
            isLoading={location.isLocating}
            onPress={location.moveToDevice}
            style={styles.locate}
          />
        </View>
        <View style={styles.panel}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="headlineMedium">
              {t('location.title')}
            </AppText>
            <AppText color="foregroundSecondary">{t('location.message')}</AppText>
            <TextField
              label={t('location.coordinates')}
              isLabelHidden
              icon="location-outline"
              autoCapitalize="none"
              autoCorrect={false}
              selectTextOnFocus
              value={location.coordinatesText}
              error={location.error}
              onChangeText={location.setTypedText}
              onBlur={location.resolvePin}
              style={styles.coordinates}
            />
          </ScrollView>
          <Footer style={styles.footer}>
            <Button label={t('location.confirm')} onPress={confirmPin} style={styles.confirm} />
          </Footer>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const createStyles = ({ colors, shadows, spacing }: Theme) =>
  StyleSheet.create({
    body: { flex: 1 },
    map: { flex: 1, minHeight: '45%', marginBottom: -PANEL_OVERLAP },
    locate: {
      position: 'absolute',
      right: spacing.space16,
      bottom: PANEL_OVERLAP + spacing.space24,
      minHeight: 44,
    },
    panel: {
      ...shadows.shadowHigh,
      flexShrink: 1,
      borderTopLeftRadius: PANEL_OVERLAP,
      borderTopRightRadius: PANEL_OVERLAP,
      backgroundColor: colors.cardBackground,
    },
    content: { gap: spacing.space4, paddingHorizontal: spacing.space20, paddingTop: spacing.space24 },
    coordinates: { marginTop: spacing.space10 },
    footer: { paddingHorizontal: spacing.space20, borderTopWidth: 0 },
    confirm: { flexGrow: 1 },
  });
