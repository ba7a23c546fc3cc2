import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { BandContent } from './Screen';
import { Text } from './Text';
import { Tappable } from './Touch';

interface HeadlineProps {
  label: string;
  value: string;
  note: string;
  onPress?: () => unknown;
}

/** The one figure that a screen is about, for its band. */
export function Headline({ label, value, note, onPress }: HeadlineProps) {
  const content = (
    <BandContent>
      <View>
        <Text type="label" ink="muted">
          {label}
        </Text>
        <Row gap={2} align="baseline" justify="space-between" wrap>
          <Text type="display" figure maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Row gap={1}>
            <Text type="caption" ink="muted">
              {note}
            </Text>
            {onPress && <Icon of={ChevronRight} size="small" />}
          </Row>
        </Row>
      </View>
    </BandContent>
  );
  if (!onPress) return content;
  return <Tappable onPress={onPress}>{content}</Tappable>;
}
