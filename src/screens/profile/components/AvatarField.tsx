import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Author } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { PhotoProblems } from '../../../components/common/PhotoProblems';
import { PhotoSourceSheet } from '../../../components/common/PhotoSourceSheet';
import { PressableScale } from '../../../components/common/PressableScale';
import { usePhotoPicker } from '../../../offline/photos/usePhotoPicker';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme, type Theme } from '../../../styles';
import type { ProfileValues } from '../saveProfile';

/** Needs a `FormProvider`. */
export function AvatarField({ user }: { user: Author }): React.JSX.Element {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { files } = useServices();
  const { pickPhotos, isPicking, problems } = usePhotoPicker();
  const { field } = useController<ProfileValues, 'avatar'>({ name: 'avatar' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const keptUrl = field.value === 'removed' ? null : user.avatarUrl;
  const avatarUrl = typeof field.value === 'object' ? files.getUri(field.value.path) : keptUrl;

  async function pickAvatar(source: 'library' | 'camera'): Promise<void> {
    const [photo] = await pickPhotos(source, 1);
    if (photo) {
      field.onChange(photo);
    }
  }

  return (
    <View style={styles.field}>
      <PressableScale
        aria-label={t('edit.changePicture')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.picker}
      >
        <View>
          <Avatar user={{ ...user, avatarUrl }} size={112} />
          <View style={styles.cameraBadge}>
            {isPicking ? (
              <ActivityIndicator color={colors.onAccent} />
            ) : (
              <Icon name="camera" size={18} color="onAccent" />
            )}
          </View>
        </View>
        <AppText variant="labelLarge" color="accent" isCentered>
          {t('edit.changePicture')}
        </AppText>
      </PressableScale>
      {avatarUrl !== null && (
        <Button
          label={t('edit.removePicture')}
          variant="text"
          size="small"
          onPress={() => field.onChange(user.avatarUrl ? 'removed' : 'unchanged')}
          style={styles.remove}
        />
      )}
      <PhotoProblems problems={problems} maxCount={1} />
      <PhotoSourceSheet
        title={t('edit.changePicture')}
        isOpen={isSheetOpen}
        onSelect={pickAvatar}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.space8, marginBottom: spacing.space8 },
    picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.space12 },
    cameraBadge: {
      position: 'absolute',
      right: -4,
      bottom: -4,
      width: 42,
      height: 42,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 3,
      borderRadius: 21,
      borderColor: colors.screenBackground,
      backgroundColor: colors.accent,
    },
    remove: { alignSelf: 'center' },
  });
