import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common/Skeleton';

/** A photo above its caption and controls. */
export function ViewerSkeleton(): React.JSX.Element {
  return (
    <>
      <Skeleton radius={0} style={styles.photo} />
      <View style={styles.caption}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={24} />
        <Skeleton width="50%" height={14} />
        <Skeleton height={52} radius={26} style={styles.controls} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, marginTop: 8 },
  caption: { gap: 10, padding: 20, paddingBottom: 8 },
  controls: { marginTop: 8 },
});
