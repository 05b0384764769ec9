import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Field } from '../../../components/common/Field';
import { Icon } from '../../../components/common/Icon';
import { PhotoProblems } from '../../../components/common/PhotoProblems';
import { PhotoSourceSheet } from '../../../components/common/PhotoSourceSheet';
import { MAX_PHOTO_COUNT } from '../../../components/form/formRules';
import { type FormPhoto, getPhotoKey, hasTakenYear } from '../../../offline/photos/photo';
import { usePhotoPicker } from '../../../offline/photos/usePhotoPicker';
import { PhotoGrid } from './PhotoGrid';
import { PhotoOrderButtons } from './PhotoOrderButtons';
import { YearChips } from './YearChips';

interface PhotoFieldProps {
  photos: FormPhoto[];
  isOrdered?: boolean;
  error?: string;
  onChange: (photos: FormPhoto[]) => void;
}

/** The year controls apply to the selected photos, or to all photos while none is selected. */
export function PhotoField({
  photos,
  isOrdered = false,
  error,
  onChange,
}: PhotoFieldProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const { pickPhotos, isPicking, problems, clearProblems } = usePhotoPicker();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const selectedPhotos = photos.filter(photo => selectedKeys.includes(getPhotoKey(photo)));
  const selectedIndex = selectedPhotos.length === 1 ? photos.indexOf(selectedPhotos[0]) : null;
  const targetPhotos = selectedPhotos.length > 0 ? selectedPhotos : photos;
  const targetYears = [...new Set(targetPhotos.map(photo => photo.takenYear))];
  const freeCount = MAX_PHOTO_COUNT - photos.length;
  const isCountValid = photos.length > 0 && freeCount >= 0;

  async function addPhotos(source: 'library' | 'camera'): Promise<void> {
    const pickedPhotos = await pickPhotos(source, freeCount);
    if (pickedPhotos.length > 0) {
      const allPhotos = [...photos, ...pickedPhotos];
      // Selecting the photos without a year keeps the next choice from overwriting the known years.
      const undatedPhotos = allPhotos.filter(photo => !hasTakenYear(photo));
      setSelectedKeys(allPhotos.some(hasTakenYear) ? undatedPhotos.map(getPhotoKey) : []);
      onChange(allPhotos);
    }
  }

  function getYearLabel(): string {
    if (selectedIndex !== null) {
      return t('photos.yearOfPhoto', { position: selectedIndex + 1 });
    }
    if (selectedPhotos.length > 0) {
      return t('photos.yearOfSelected');
    }
    return t(photos.length > 1 ? 'photos.yearOfAll' : 'photos.year');
  }

  function changePhotos(changedPhotos: FormPhoto[]): void {
    clearProblems();
    onChange(changedPhotos);
  }

  function moveSelectedPhoto(targetIndex: number): void {
    const otherPhotos = photos.filter(photo => !selectedPhotos.includes(photo));
    changePhotos([
      ...otherPhotos.slice(0, targetIndex),
      ...selectedPhotos,
      ...otherPhotos.slice(targetIndex),
    ]);
  }

  return (
    <View style={styles.field}>
      <Field
        label={t('photos.label')}
        note={t('common:field.counter', { length: photos.length, limit: MAX_PHOTO_COUNT })}
        error={isCountValid ? undefined : error}
        style={isPicking && styles.busy}
      >
        <PhotoGrid
          photos={photos}
          isOrdered={isOrdered}
          isPicking={isPicking}
          selectedPhotos={selectedPhotos}
          onChange={changePhotos}
          onPhotoPress={photo =>
            setSelectedKeys(photos.indexOf(photo) === selectedIndex ? [] : [getPhotoKey(photo)])
          }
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
      {selectedIndex !== null && isOrdered && (
        <PhotoOrderButtons index={selectedIndex} photoCount={photos.length} onMove={moveSelectedPhoto} />
      )}
      {photos.length > 0 && (
        <YearChips
          key={selectedKeys.join()}
          label={getYearLabel()}
          error={isCountValid ? error : undefined}
          year={targetYears.length === 1 ? targetYears[0] : null}
          onChange={takenYear =>
            changePhotos(
              photos.map(photo => (targetPhotos.includes(photo) ? { ...photo, takenYear } : photo)),
            )
          }
        />
      )}
      {photos.length > 1 && selectedIndex === null && (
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
