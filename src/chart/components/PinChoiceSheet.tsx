import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/ui/components/Divider';
import { ListRow } from '@/ui/components/ListRow';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { Section } from '@/ui/components/Section';
import { StatusPin, type PinStatus } from '@/ui/drawings/StatusPin';
import { SPACING } from '@/ui/theme/metrics';

export interface PinChoice {
  readonly id: string;
  readonly title: string;
  readonly subtitle?: string;
  readonly status?: PinStatus;
  onSelect(): void;
}

interface PinChoiceSheetProps {
  readonly title: string;
  readonly choices: readonly PinChoice[];
  onClose(): void;
}

/** More choices than this fill the screen, and are then recycled by a list. */
const MAX_STATIC_CHOICE_COUNT = 12;

/** Lists the pins that still overlap at the closest zoom. */
export function PinChoiceSheet({ title, choices, onClose }: PinChoiceSheetProps): ReactElement {
  const isLong = choices.length > MAX_STATIC_CHOICE_COUNT;

  function renderChoice(choice: PinChoice): ReactElement {
    return (
      <ListRow
        key={choice.id}
        isProminent
        title={choice.title}
        subtitle={choice.subtitle}
        leading={choice.status && <StatusPin status={choice.status} />}
        onPress={() => {
          onClose();
          choice.onSelect();
        }}
      />
    );
  }

  return (
    <ModalSheet title={title} isFullHeight={isLong} onClose={onClose}>
      {isLong ? (
        <FlashList
          data={choices}
          renderItem={({ item }) => renderChoice(item)}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Section>{choices.map(renderChoice)}</Section>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 2 * SPACING.xxl } });
