import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeDistanceNm, type Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { ReferencePointPicker } from '@/tides/components/ReferencePointPicker';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { OptionRows } from '@/ui/components/OptionRows';
import { Section } from '@/ui/components/Section';

import { proposeReferencePoint } from '../../proposal/proposeReferencePoint';
import { describeCandidate, describeDistance } from '../../text/pointText';
import { RowError } from '../RowError';

interface ReferencePointSectionProps {
  readonly position: Position | null;
  readonly point: ReferencePoint | null;
  readonly error?: string;
  onChange(pointId: string): void;
}

export function ReferencePointSection({
  position,
  point,
  error,
  onChange,
}: ReferencePointSectionProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const proposal = position && proposeReferencePoint(position, catalogue);
  const candidates = proposal?.candidates ?? [];
  const isAmbiguous = proposal?.status === 'ambiguous';
  // The near points are listed where they disagree, and where a farther one has been chosen.
  const hasOptions =
    isAmbiguous || !candidates.some((candidate) => candidate.point.id === point?.id);
  const options = (hasOptions ? candidates : []).map((candidate) => ({
    value: candidate.point.id,
    label: candidate.point.name,
    description: isAmbiguous
      ? describeCandidate(locale, candidate)
      : describeDistance(locale, candidate.distanceNm),
  }));
  const unlistedPoint = options.some(({ value }) => value === point?.id) ? null : point;
  const prompt = t(options.length > 0 ? 'point.chooseOther' : 'point.choose');

  return (
    <>
      {proposal && proposal.status !== 'agreed' && (
        <Notice message={t(`point.${proposal.status}`)} />
      )}
      <Section title={t('point.title')}>
        {options.length > 0 && (
          <OptionRows options={options} value={point?.id ?? ''} onChange={onChange} />
        )}
        <View>
          <ListRow
            isProminent={unlistedPoint !== null}
            title={unlistedPoint?.name ?? prompt}
            titleColor={unlistedPoint ? undefined : 'primary'}
            subtitle={
              unlistedPoint && position
                ? describeDistance(locale, computeDistanceNm(position, unlistedPoint))
                : undefined
            }
            trailing={
              unlistedPoint && options.length > 0 ? (
                <Icon name="checkmark" color="primary" />
              ) : undefined
            }
            onPress={() => setIsPickerOpen(true)}
          />
          <RowError message={error} />
        </View>
      </Section>
      {isPickerOpen && (
        <ReferencePointPicker
          selectedId={point?.id ?? null}
          position={position}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
