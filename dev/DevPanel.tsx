import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import type { DevServices } from './createDevServices';
import type { DevControl } from './DevControl';

/** A tab on the left edge that opens the controls of the fakes. */
export function DevPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={12}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Modal transparent onRequestClose={() => setIsOpen(false)}>
          <Pressable
            role="button"
            aria-label="Close the dev panel"
            style={styles.backdrop}
            onPress={() => setIsOpen(false)}
          />
          <ScrollView
            automaticallyAdjustKeyboardInsets
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            <TimeInput onSubmit={services.clock.setTimeMs} />
            {services.controls.map((control) => (
              <ControlRow key={control.label} control={control} />
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

function TimeInput({ onSubmit }: { onSubmit(timeMs: number): void }): ReactElement {
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(text: string): void {
    const timeMs = Date.parse(text.trim().replace(' ', 'T'));
    setIsInvalid(Number.isNaN(timeMs));
    if (!Number.isNaN(timeMs)) onSubmit(timeMs);
  }

  return (
    <View style={styles.row}>
      <Text style={styles.label}>
        {isInvalid ? 'Type it as 2027-06-04 09:05' : 'Stop the clock at'}
      </Text>
      <TextInput
        aria-label="Stop the clock at"
        placeholder="2027-06-04 09:05"
        placeholderTextColor="#999"
        style={[styles.option, styles.text]}
        onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
      />
    </View>
  );
}

function ControlRow({ control }: { control: DevControl }): ReactElement {
  const [selectedOption, setSelectedOption] = useState(control.getValue);

  function selectOption(option: string): void {
    control.setValue(option);
    setSelectedOption(option);
  }

  return (
    <View style={styles.row}>
      <Text style={styles.label}>{control.label}</Text>
      {control.options.map((option) => (
        <Pressable
          key={option}
          role="button"
          style={[styles.option, option === selectedOption && styles.selected]}
          onPress={() => selectOption(option)}
        >
          <Text style={styles.text}>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '42%',
    width: 10,
    height: 56,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#F0F8',
  },
  backdrop: { flex: 1 },
  panel: { flex: 1, backgroundColor: '#1C1C1E' },
  content: { gap: 14, padding: 16, paddingBottom: 40 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { width: '100%', color: '#BBB', fontWeight: '600' },
  option: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 8,
    backgroundColor: '#3A3A3C',
  },
  selected: { backgroundColor: '#A0A' },
  text: { color: '#FFF' },
});
