import { useState } from 'react';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { NavigationBar } from '../navigation/NavigationBar';
import { Screen, ScreenBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ComparisonViewer } from './ComparisonViewer';

const LAYOUT_OPTIONS = [
  { value: 'slider', label: 'Slider' },
  { value: 'sideBySide', label: 'Side by side' },
];

export function PhotoComparison({ beforePhoto, afterPhoto }) {
  const [layout, setLayout] = useState('slider');
  const beforeSource = usePhotoSource(beforePhoto.photoPath);
  const afterSource = usePhotoSource(afterPhoto.photoPath);
  // The slider's handle would cover a missing photo's "Replace".
  const hasBothFiles = beforeSource !== null && afterSource !== null;
  return (
    <Screen>
      <NavigationBar title="Before and after" />
      <ScreenBody>
        {hasBothFiles && (
          <SegmentedControl
            label="Layout"
            options={LAYOUT_OPTIONS}
            value={layout}
            onChange={setLayout}
          />
        )}
        <ComparisonViewer
          beforePhoto={beforePhoto}
          afterPhoto={afterPhoto}
          hasSlider={hasBothFiles && layout === 'slider'}
        />
      </ScreenBody>
    </Screen>
  );
}
