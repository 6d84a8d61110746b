import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { getLocalDate } from '@/time/zones';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { Section } from '@/ui/components/Section';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { isMarginal, type Passage, type PassageOption } from '../passageOptions';
import { describeArrival, describeDeparture } from '../passageText';

interface OptionListProps {
  title: string;
  passage: Passage;
  options: readonly PassageOption[];
  onSelect(option: PassageOption): void;
}

const TAG_ICONS = {
  daylight: 'sunny',
  mixed: 'partly-sunny',
  dark: 'moon',
  overnight: 'moon',
  marginal: 'warning',
} as const;

export function OptionList({
  title,
  passage,
  options,
  onSelect,
}: OptionListProps): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Section title={title}>
      {options.map((option) => (
        <OptionRow
          key={option.departure.startMs}
          passage={passage}
          option={option}
          onPress={() => onSelect(option)}
        />
      ))}
    </Section>
  );
}

interface OptionRowProps {
  passage: Passage;
  option: PassageOption;
  onPress(): void;
}

function OptionRow({ passage, option, onPress }: OptionRowProps): ReactElement {
  const { t } = useTranslation('passages');
  const locale = useLocale();
  const date = locale.formatter.formatDateHeading(
    getLocalDate(option.departure.startMs, passage.from.timeZone),
    'short',
  );
  const leave = t('leave', { times: describeDeparture(locale, passage, option) });
  const arrive = t('arrive', { times: describeArrival(locale, passage, option) });
  const tag = selectTag(passage, option);
  const tagColor = tag === 'daylight' ? 'textSecondary' : 'warningText';
  return (
    <PressTarget
      accessibilityLabel={[date, leave, arrive, t(`light.${tag}`)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText weight="semibold" color="textSecondary">
            {date}
          </AppText>
          <View style={styles.tag}>
            <Icon name={TAG_ICONS[tag]} size={15} color={tagColor} />
            <AppText color={tagColor}>{t(`light.${tag}`)}</AppText>
          </View>
        </View>
        <AppText variant="label">{leave}</AppText>
        <AppText color="textSecondary">{arrive}</AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </PressTarget>
  );
}

function selectTag({ from }: Passage, option: PassageOption): keyof typeof TAG_ICONS {
  if (isMarginal(option)) return 'marginal';
  if (!option.daylightDeparture) return 'dark';
  const { departure, arrival, departureLight, arrivalLight } = option;
  if (departureLight === 'mixed' || arrivalLight === 'mixed') return 'mixed';
  const isSameDate =
    getLocalDate(departure.startMs, from.timeZone) === getLocalDate(arrival.startMs, from.timeZone);
  return isSameDate ? 'daylight' : 'overnight';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
