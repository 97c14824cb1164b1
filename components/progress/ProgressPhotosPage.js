import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredValue } from '../../context/DependenciesContext';
import { SPACING } from '../../design/metrics';
import { sortProgressPhotos } from '../../domain/photos';
import { findById } from '../../domain/records';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { MessagePanel } from '../ui/MessagePanel';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StyledText } from '../ui/StyledText';
import { ProgressPhotoTile } from './ProgressPhotoTile';

export function ProgressPhotosPage({ header }) {
  const photos = sortProgressPhotos(useStoredValue('progressPhotos')).toReversed();
  const [pickedIds, setPickedIds] = useState([]);
  const selectedIds = pickedIds.filter((photoId) => findById(photos, photoId));
  const [firstId, secondId] = selectedIds;

  // A third pick replaces the earliest one.
  function togglePhoto(photoId) {
    setPickedIds(
      selectedIds.includes(photoId)
        ? selectedIds.filter((id) => id !== photoId)
        : [...selectedIds, photoId].slice(-2),
    );
  }

  const addButtonProps = {
    label: 'Add photo',
    icon: Plus,
    onPress: () => router.navigate('/progress/new'),
  };
  if (photos.length === 0) {
    return (
      <ScreenBody>
        {header}
        <MessagePanel
          icon={Images}
          title="Then and now"
          message="Add a photo today and another later, then compare any two."
        >
          <Button {...addButtonProps} />
        </MessagePanel>
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenList
        header={header}
        data={photos}
        numColumns={2}
        renderItem={({ item: photo, index }) => (
          <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
            <ProgressPhotoTile
              photo={photo}
              isSelected={selectedIds.includes(photo.id)}
              onToggle={() => togglePhoto(photo.id)}
            />
          </View>
        )}
      />
      <ScreenFooter>
        <ButtonRow>
          <Button {...addButtonProps} variant="secondary" />
          <Button
            label="Compare"
            icon={Columns2}
            isDisabled={!secondId}
            onPress={() =>
              router.navigate(`/progress/compare?firstId=${firstId}&secondId=${secondId}`)
            }
          />
        </ButtonRow>
        <StyledText variant="caption" color="muted" isCentered>
          {firstId ? `${selectedIds.length} of 2 picked` : 'Tap any two photos to compare them'}
        </StyledText>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  leftCell: { flexGrow: 1, paddingRight: SPACING.xs },
  rightCell: { flexGrow: 1, paddingLeft: SPACING.xs },
});
