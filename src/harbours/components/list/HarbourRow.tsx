import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { mapGated } from '@/subscription/gated';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Divider } from '@/ui/components/Divider';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { DayBar } from '@/ui/drawings/DayBar';
import { StatusPin } from '@/ui/drawings/StatusPin';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import type { Harbour } from '../../harbour';
import { useAccessCalculator } from '../../hooks/useAccessCalculator';
import { buildHarbourRowState } from '../../list/harbourRowState';
import { describeHarbourType } from '../../page/harbourText';
import { FavouriteButton } from '../FavouriteButton';
import { STATUS_TEXT_COLORS } from '../statusColors';

interface HarbourRowProps {
  readonly harbour: Harbour;
  readonly title: string;
  readonly isFirstInGroup: boolean;
  readonly isLastInGroup: boolean;
  readonly onSelect: (harbourId: string) => void;
}

const PIN_SIZE = 24;
const MAX_UNWRAPPED_TITLE_LENGTH = 12;

export function HarbourRow({
  harbour,
  title,
  isFirstInGroup,
  isLastInGroup,
  onSelect,
}: HarbourRowProps): ReactElement {
  const locale = useLocale();
  const nowMs = useNowMs();
  const backgroundColor = useColors().surface;
  const gatedState = mapGated(useAccessCalculator(), (calculator) =>
    buildHarbourRowState(locale, calculator, harbour, nowMs),
  );
  const state = gatedState.status === 'ready' ? gatedState.value : null;
  const typeText = describeHarbourType(locale, harbour);
  const phrases = [title, typeText, state?.spokenText, state?.nextText];
  return (
    <View
      style={[{ backgroundColor }, isFirstInGroup && styles.first, isLastInGroup && styles.last]}
    >
      {!isFirstInGroup && <Divider />}
      <View style={styles.row}>
        <PressTarget
          accessibilityLabel={phrases.filter(Boolean).join(', ')}
          onPress={() => onSelect(harbour.id)}
          style={styles.target}
        >
          {state ? (
            <StatusPin status={state.status} size={PIN_SIZE} />
          ) : (
            <Icon name="location-outline" size={PIN_SIZE} color="textSecondary" />
          )}
          <View style={styles.content}>
            <View style={styles.line}>
              <AppText
                variant="label"
                style={
                  title.length > MAX_UNWRAPPED_TITLE_LENGTH ? styles.wrappingTitle : styles.text
                }
              >
                {title}
              </AppText>
              {state && (
                <AppText
                  variant="label"
                  color={STATUS_TEXT_COLORS[state.status]}
                  style={styles.text}
                >
                  {state.stateText}
                </AppText>
              )}
            </View>
            <View style={styles.line}>
              <AppText color="textSecondary" style={styles.text}>
                {typeText}
              </AppText>
              {state?.nextText && (
                <AppText color="textSecondary" style={styles.text}>
                  {state.nextText}
                </AppText>
              )}
            </View>
            {state && state.status !== 'noTimes' && (
              <View style={styles.bar}>
                <DayBar period={state.period} windows={state.windows} markerMs={nowMs} />
              </View>
            )}
          </View>
        </PressTarget>
        <FavouriteButton harbour={harbour} background="none" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: GUTTER,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 1 },
  // The trailing text drops to a line of its own when both do not fit.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrappingTitle: { flexGrow: 1, flexBasis: 110, maxWidth: '100%' },
  text: { flexShrink: 1 },
  bar: { paddingTop: 6, paddingBottom: SPACING.xs },
});
