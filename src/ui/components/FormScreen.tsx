import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { closeScreen } from '../navigation';
import { DiscardGuard } from './DiscardGuard';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { ScrollBody } from './ScrollBody';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  /** Leaving a form with unsaved input asks first. */
  isDirty?: boolean;
  /** Shows the header's tick. */
  onSave?(): void;
  isSaving?: boolean;
  /** Set it after a successful save or delete. The form then calls `onFinish` without asking. */
  isFinished?: boolean;
  /** Defaults to closing the screen. */
  onFinish?(): void;
  hero?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a route in the `(forms)` group. */
export function FormScreen({
  title,
  subtitle,
  isDirty = false,
  onSave,
  isSaving = false,
  isFinished = false,
  onFinish = closeScreen,
  ...bodyProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) finish();
  }, [isFinished]);

  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <HeaderBar
        title={title}
        subtitle={subtitle}
        leading={
          <IconButton
            icon="close"
            accessibilityLabel={t(onSave ? 'action.cancel' : 'action.close')}
            onPress={closeScreen}
          />
        }
        trailing={
          onSave && (
            <IconButton
              icon="checkmark"
              background="primary"
              color="onPrimary"
              accessibilityLabel={t('action.save')}
              isDisabled={isSaving || isFinished}
              onPress={onSave}
            />
          )
        }
      />
      <ScrollBody {...bodyProps} />
      <DiscardGuard isDirty={isDirty && !isFinished} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
