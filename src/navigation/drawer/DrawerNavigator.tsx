import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, type Theme, useStyles, useTheme } from '../../styles';
import type { DrawerParamList } from '../routes';
import { TabNavigator } from '../tabs/TabNavigator';
import { DrawerContent } from './DrawerContent';

const MAX_DRAWER_WIDTH = 312;

const Drawer = createDrawerNavigator<DrawerParamList>();

function renderDrawerContent({ navigation }: DrawerContentComponentProps): React.JSX.Element {
  return <DrawerContent onClose={navigation.closeDrawer} />;
}

export function DrawerNavigator(): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  // The navigator positions the drawer by `width` and ignores `maxWidth`.
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - MIN_TOUCH_SIZE);
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { width }],
        overlayColor: colors.modalBackdrop,
        overlayAccessibilityLabel: t('drawer.close'),
        // An opening swipe would compete with panning the map. The closing swipe still works.
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    drawer: {
      borderTopRightRadius: radii.radius32,
      borderBottomRightRadius: radii.radius32,
      backgroundColor: colors.cardBackground,
    },
  });
