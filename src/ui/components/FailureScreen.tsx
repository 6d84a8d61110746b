import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '../hooks/useColors';
import { StatusView } from './StatusView';

const MESSAGE_KEYS = {
  render: { title: 'error.title', message: 'error.message', action: 'action.retry' },
  storage: { title: 'error.storageTitle', message: 'error.storageMessage', action: 'action.retry' },
  notFound: {
    title: 'error.notFoundTitle',
    message: 'error.notFoundMessage',
    action: 'error.goToChart',
  },
} as const;

interface FailureScreenProps {
  cause: keyof typeof MESSAGE_KEYS;
  onRecover(): void;
}

export function FailureScreen({ cause, onRecover }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const keys = MESSAGE_KEYS[cause];
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={styles.content}
    >
      <StatusView
        icon={cause === 'notFound' ? 'compass-outline' : 'warning-outline'}
        tone={cause === 'notFound' ? 'info' : 'warning'}
        title={t(keys.title)}
        message={t(keys.message)}
        action={{ label: t(keys.action), onPress: onRecover }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
