import { DisclaimerCard } from '../../../components/about/DisclaimerCard';
import { PrivacyCard } from '../../../components/about/PrivacyCard';
import { NavigationBar } from '../../../components/navigation/NavigationBar';
import { BackupGroup } from '../../../components/settings/BackupGroup';
import { DeleteAllButton } from '../../../components/settings/DeleteAllButton';
import { ExportGroup } from '../../../components/settings/ExportGroup';
import { PreferenceGroup } from '../../../components/settings/PreferenceGroup';
import { WidgetGroup } from '../../../components/settings/WidgetGroup';
import { GroupHeading } from '../../../components/ui/GroupHeading';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { StyledText } from '../../../components/ui/StyledText';
import { version } from '../../../package.json';

export default function SettingsRoute() {
  return (
    <Screen>
      <NavigationBar title="Settings" />
      <ScreenBody>
        <PreferenceGroup />
        <WidgetGroup />
        <BackupGroup />
        <ExportGroup />
        <GroupHeading>About</GroupHeading>
        <DisclaimerCard />
        <PrivacyCard />
        <DeleteAllButton label="Delete all data" />
        <StyledText variant="caption" color="muted" isCentered>
          Sugartide {version}
        </StyledText>
      </ScreenBody>
    </Screen>
  );
}
