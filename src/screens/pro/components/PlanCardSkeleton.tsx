import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common/Skeleton';
import { useStyles, type Theme } from '../../../styles';
import { PLAN_CARD_HEIGHT } from './PlanCard';

export function PlanCardSkeleton(): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Skeleton width={56} height={12} radius={6} color="proControlBackground" />
      <Skeleton width={90} height={20} radius={8} color="proControlBackground" />
      <Skeleton width={72} height={10} radius={5} color="proControlBackground" />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      height: PLAN_CARD_HEIGHT,
      justifyContent: 'space-between',
      padding: spacing.space16,
      borderRadius: radii.radius20,
      backgroundColor: colors.proControlBackground,
    },
  });
