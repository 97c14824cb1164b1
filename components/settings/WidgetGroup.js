import { Platform } from 'react-native';
import { useStoredValue } from '../../context/DependenciesContext';
import { findWidgetTarget } from '../../domain/widgetSnapshot';
import { useSettings } from '../../hooks/useSettings';
import { TargetField } from '../targets/TargetField';
import { Card } from '../ui/Card';
import { SaveErrorText } from '../ui/ErrorText';
import { GroupHeading } from '../ui/GroupHeading';
import { StyledText } from '../ui/StyledText';

const MENU_STEPS = Platform.OS === 'ios' ? 'tap Edit or +, then Add Widget' : 'tap Widgets';

export function WidgetGroup() {
  const { settings, changeSettings, saveError } = useSettings();
  const widgetTarget = findWidgetTarget(useStoredValue('targets'), settings);
  return (
    <>
      <GroupHeading>Widget</GroupHeading>
      <Card>
        <StyledText color="secondary">
          To add it, touch and hold your Home Screen, {MENU_STEPS}, and choose Sugartide. The wide
          size has a “Craving now” button.
        </StyledText>
        {widgetTarget && (
          <TargetField
            label="Target to show"
            value={widgetTarget.id}
            onChange={(widgetTargetId) => changeSettings({ widgetTargetId })}
          />
        )}
        {saveError && <SaveErrorText />}
      </Card>
    </>
  );
}
