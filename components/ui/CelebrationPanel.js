import { View } from 'react-native';
import { SPACING } from '../../design/metrics';
import { Celebration } from './Celebration';
import { IconDisc } from './IconDisc';
import { MessagePanel } from './MessagePanel';

export function CelebrationPanel({ icon, title, message }) {
  return (
    <MessagePanel
      title={title}
      message={message}
      illustration={
        <View style={{ paddingBottom: SPACING.xxxl }}>
          <Celebration announcement={title} radius={118}>
            <IconDisc icon={icon} size={132} isFilled />
          </Celebration>
        </View>
      }
    />
  );
}
