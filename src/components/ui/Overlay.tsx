// What a sheet, a question or a celebration lies in. It holds the focus, and takes Escape,
// Android's back button and VoiceOver's scrub. Render it only while it is open.
import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { noteFocus } from '@/services/keys';

/** Longer than a modal takes to fade out. */
const CLOSING_MS = 400;

const createQueue = () => createStore<{ ids: string[] }>(() => ({ ids: [] }));
const QueueContext = createContext(createQueue());

export function OverlayQueue({ children }: { children: ReactNode }) {
  const [queue] = useState(createQueue);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** iOS presents one modal at a time. A second is never shown, yet takes every touch, so it waits. */
function useHasTurn() {
  const [queue, id] = [use(QueueContext), useId()];
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    queue.setState(({ ids }) => ({ ids: [...ids, id] }));
    const leave = () => queue.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    return () => void setTimeout(leave, CLOSING_MS);
  }, [queue, id]);
  return useStore(queue, ({ ids }) => Platform.OS !== 'ios' || ids[0] === id);
}

interface Props {
  label: string;
  onClose: () => void;
  fades?: boolean;
  children: ReactNode;
}

export function Overlay({ label, onClose, fades, children }: Props) {
  // The modal would note it too late, once a field inside had taken it.
  const [returnFocus] = useState(noteFocus);
  useEffect(() => returnFocus, [returnFocus]);
  if (!useHasTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Modal>
  );
}
