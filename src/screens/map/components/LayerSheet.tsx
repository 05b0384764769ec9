import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import darkPreview from '../../../../assets/images/layer-dark.jpg';
import lightPreview from '../../../../assets/images/layer-light.jpg';
import satellitePreview from '../../../../assets/images/layer-satellite.jpg';
import { useProGate } from '../../../auth/useProGate';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProTag } from '../../../components/common/ProTag';
import { Separator } from '../../../components/common/Separator';
import { Sheet } from '../../../components/common/Sheet';
import { useAppDispatch } from '../../../store/hooks';
import { layerChosen, type MapLayer } from '../../../store/mapSlice';
import { useStyles, useTheme, type Theme } from '../../../styles';
import { getCameraBbox } from '../../../utils/geo/camera';
import { getUncoveredSize } from '../cameraTargets';
import type { CameraControl } from '../hooks/useMapCamera';

const LAYERS: MapLayer[] = ['standard', 'satellite'];

interface LayerSheetProps {
  isOpen: boolean;
  currentLayer: MapLayer;
  control: CameraControl;
  onClose: () => void;
}

export function LayerSheet({ isOpen, currentLayer, control, onClose }: LayerSheetProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isPro } = useSession();
  const { requirePro } = useProGate();
  const previews = {
    standard: useTheme().scheme === 'dark' ? darkPreview : lightPreview,
    satellite: satellitePreview,
  };

  function chooseLayer(layer: MapLayer): void {
    const showLayer = (): void => {
      dispatch(layerChosen(layer));
      onClose();
    };
    return layer === 'satellite' ? requirePro('satellite', showLayer) : showLayer();
  }

  function drawRegion(): void {
    onClose();
    navigation.navigate('DrawRegion', {
      bbox: getCameraBbox(control.getCamera(), getUncoveredSize(control.getSize())),
    });
  }

  return (
    <Sheet isOpen={isOpen} title={t('layers.title')} onClose={onClose} contentStyle={styles.content}>
      <View role="radiogroup" aria-label={t('layers.title')} style={styles.options}>
        {LAYERS.map(layer => (
          <PressableScale
            key={layer}
            role="radio"
            aria-label={t(`layers.${layer}`)}
            aria-checked={layer === currentLayer}
            haptic="selection"
            onPress={() => chooseLayer(layer)}
            style={styles.option}
          >
            <View style={[styles.frame, layer === currentLayer && styles.selectedFrame]}>
              <Image accessibilityIgnoresInvertColors source={previews[layer]} style={styles.preview} />
              {layer === 'satellite' && <ProTag isLocked={!isPro} isOnDark style={styles.tag} />}
            </View>
            <AppText variant="labelLarge" color={layer === currentLayer ? 'accent' : 'foreground'} isCentered>
              {t(`layers.${layer}`)}
            </AppText>
          </PressableScale>
        ))}
      </View>
      <Separator />
      <ListRow
        icon="cloud-download-outline"
        title={t('layers.download')}
        subtitle={t('layers.downloadHint')}
        trailing={<ProTag isLocked={!isPro} />}
        onPress={() => requirePro('offlineRegions', drawRegion)}
      />
    </Sheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: 0 },
    options: { flexDirection: 'row', gap: spacing.space6, paddingBottom: spacing.space16 },
    option: { flex: 1, gap: spacing.space8 },
    frame: { padding: 3, borderWidth: 2, borderRadius: radii.radius24, borderColor: colors.transparent },
    selectedFrame: { borderColor: colors.accent },
    preview: { width: '100%', height: 124, borderRadius: radii.radius20 },
    tag: { position: 'absolute', top: spacing.space12, right: spacing.space12 },
  });
