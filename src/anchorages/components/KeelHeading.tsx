import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';

import type { KeelAnswer } from '../text/keelText';

export function KeelHeading({ answer }: { answer: KeelAnswer }): ReactElement {
  return (
    <View style={{ gap: 2, paddingHorizontal: 20 }}>
      <AppText variant="display" role="heading">
        {answer.headline}
      </AppText>
      <AppText variant="label" weight="medium">
        <AppText
          variant="label"
          weight="bold"
          color={answer.isWarning ? 'warningText' : 'openText'}
        >
          {answer.outlook}
        </AppText>
        {` · ${answer.trend}`}
      </AppText>
    </View>
  );
}
