import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Interval } from '@/time/intervals';
import { AppText } from '@/ui/components/AppText';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { StatusPin } from '@/ui/drawings/StatusPin';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { HarbourDay } from '../../page/harbourDay';
import type { WindowRow } from '../../page/windowRows';

export type RenderWindowAction = (harbourId: string, window: Interval) => ReactNode;

interface WindowListProps {
  readonly day: HarbourDay;
  readonly renderAction: RenderWindowAction | null;
}

export function WindowList({ day, renderAction }: WindowListProps): ReactElement {
  const { t } = useTranslation(['harbours', 'access']);
  const { context, windowRows, closureText, berthText, basisText } = day;
  const { harbour } = context;
  return (
    <Section footer={basisText ?? undefined}>
      {closureText !== null && (
        <ListRow
          title={t('access:closedAllDay')}
          subtitle={closureText}
          isProminent
          leading={<StatusPin status="closed" />}
        />
      )}
      {windowRows.map((row) => (
        <WindowRowView key={`${row.phase}:${row.window.startMs}`} row={row}>
          {(row.phase === 'current' || row.phase === 'upcoming') &&
            renderAction?.(harbour.id, row.window)}
        </WindowRowView>
      ))}
      {berthText !== null && (
        <ListRow title={t('berth.afloat')} subtitle={berthText} icon="boat" isProminent />
      )}
      {harbour.governingLevel === null && (
        <ListRow
          title={t('windows.depthNotChecked')}
          subtitle={t('windows.depthNotCheckedDetail')}
          titleColor="warningText"
          icon="warning"
        />
      )}
    </Section>
  );
}

function WindowRowView({
  row: { window, phase, isOpenNow, title, subtitle, openingText },
  children,
}: {
  readonly row: WindowRow;
  readonly children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('harbours');
  const isUsable = phase === 'current' || phase === 'upcoming';
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="title"
            color={isUsable ? 'textPrimary' : 'textSecondary'}
            style={styles.title}
          >
            {title}
          </AppText>
          {isOpenNow && <Badge label={t('windows.open')} tone="open" />}
          {phase === 'ended' && <AppText color="textSecondary">{t('windows.ended')}</AppText>}
        </View>
        {subtitle !== '' && (
          <AppText color={phase === 'impassable' ? 'closedText' : 'textSecondary'}>
            {subtitle}
          </AppText>
        )}
        {openingText !== null && <AppText color="textSecondary">{openingText}</AppText>}
        {window.isMarginal && (
          <AppText color="warningText" weight="semibold">
            {t('windows.marginal')}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexShrink: 1 },
});
