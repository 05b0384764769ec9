import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Field } from '../../../components/common/Field';
import { Icon } from '../../../components/common/Icon';
import { PhotoProblems } from '../../../components/common/PhotoProblems';
import { PhotoSourceSheet } from '../../../components/common/PhotoSourceSheet';
import { type FormPhoto, getPhotoKey } from '../../../offline/photos/photo';
import { usePhotoPicker } from '../../../offline/photos/usePhotoPicker';
import { MAX_PHOTO_COUNT } from '../../../components/form/formRules';
import { PhotoGrid } from './PhotoGrid';
import { PhotoOrderButtons } from './PhotoOrderButtons';
import { YearChips } from './YearChips';

interface PhotoFieldProps {
  photos: FormPhoto[];
  isOrdered?: boolean;
  error?: string;
  onChange: (photos: FormPhoto[]) => void;
}

/** The year controls apply to the selected photo, or to all photos while none is selected. */
export function PhotoField({
  photos,
  isOrdered = false,
  error,
  onChange,
}: PhotoFieldProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const { pickPhotos, isPicking, problems, clearProblems } = usePhotoPicker();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedIndex = photos.findIndex(photo => getPhotoKey(photo) === selectedKey);
  const selectedPhoto: FormPhoto | undefined = photos[selectedIndex];
  const targetPhotos = selectedPhoto ? [selectedPhoto] : photos;
  const targetYears = [...new Set(targetPhotos.map(photo => photo.takenYear))];
  const freeCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(source: 'library' | 'camera'): Promise<void> {
    const pickedPhotos = await pickPhotos(source, freeCount);
    if (pickedPhotos.length > 0) {
      onChange([...photos, ...pickedPhotos]);
    }
  }

  function changePhotos(changedPhotos: FormPhoto[]): void {
    clearProblems();
    onChange(changedPhotos);
  }

  function moveSelectedPhoto(targetIndex: number): void {
    const otherPhotos = photos.filter(photo => photo !== selectedPhoto);
    changePhotos([...otherPhotos.slice(0, targetIndex), ...targetPhotos, ...otherPhotos.slice(targetIndex)]);
  }

  return (
    <View style={styles.field}>
      <Field
        label={t('photos.label')}
        note={t('common:field.counter', { length: photos.length, limit: MAX_PHOTO_COUNT })}
        error={error}
        style={isPicking && styles.busy}
      >
        <PhotoGrid
          photos={photos}
          isOrdered={isOrdered}
          isPicking={isPicking}
          selectedPhoto={selectedPhoto}
          onChange={changePhotos}
          onPhotoPress={photo => setSelectedKey(photo === selectedPhoto ? null : getPhotoKey(photo))}
          onAddPress={() => (freeCount > 0 ? setIsChoosingSource(true) : addPhotos('library'))}
        />
      </Field>
      <PhotoProblems problems={problems} maxCount={MAX_PHOTO_COUNT} />
      <View style={styles.note}>
        <Icon name="shield-checkmark-outline" size={16} color="foregroundSecondary" />
        <AppText variant="caption" color="foregroundSecondary" style={styles.noteText}>
          {t('photos.privacy')}
        </AppText>
      </View>
      {selectedPhoto && isOrdered && (
        <PhotoOrderButtons index={selectedIndex} photoCount={photos.length} onMove={moveSelectedPhoto} />
      )}
      {photos.length > 0 && (
        <YearChips
          key={selectedKey}
          label={
            selectedPhoto
              ? t('photos.yearOfPhoto', { position: selectedIndex + 1 })
              : t(photos.length > 1 ? 'photos.yearOfAll' : 'photos.year')
          }
          year={targetYears.length === 1 ? targetYears[0] : null}
          onChange={takenYear =>
            changePhotos(
              photos.map(photo => (targetPhotos.includes(photo) ? { ...photo, takenYear } : photo)),
            )
          }
        />
      )}
      {photos.length > 1 && !selectedPhoto && (
        <AppText variant="caption" color="foregroundSecondary">
          {t(isOrdered ? 'photos.orderHint' : 'photos.yearHint')}
        </AppText>
      )}
      <PhotoSourceSheet
        title={t('photos.addLabel')}
        isOpen={isChoosingSource}
        onSelect={addPhotos}
        onClose={() => setIsChoosingSource(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  busy: { pointerEvents: 'none' },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
