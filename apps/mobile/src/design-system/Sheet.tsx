import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, Button, IconButton, type Action } from './Button';
import { Confined } from './Confined';
import { Modal } from './Modal';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
}

/** A dialog at the bottom of the screen, within a thumb's reach. Mount it to show it. */
export function Sheet({ title, onClose, children }: PropsWithChildren<Props>) {
  const { colours, wide } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, wide && styles.centred, { backgroundColor: colours.scrim }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colours.page,
              borderColor: colours.divider,
              marginTop: insets.top + space.sm,
              marginBottom: insets.bottom + space.sm,
            },
          ]}
        >
          <View style={styles.header}>
            <Confined>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={4}
                style={styles.title}
              >
                {title}
              </Text>
            </Confined>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  /** What will happen. */
  text: string;
  confirmLabel: string;
  action: Action;
}

/** Asks before something that cannot be undone. */
export function Confirm({ text, confirmLabel, action, ...sheet }: ConfirmProps) {
  return (
    <Sheet {...sheet}>
      <Text colour="quiet" style={styles.text}>
        {text}
      </Text>
      <View style={styles.buttons}>
        <ActionButton look="danger" label={confirmLabel} action={action} />
        <Button look="plain" label="Cancel" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.sm },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1, paddingLeft: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  text: { paddingHorizontal: space.sm },
  buttons: { gap: space.sm },
});
