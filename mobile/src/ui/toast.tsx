import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { tokens } from '@/theme';
import { useAnnouncement } from './announce';
import { useDockClearance } from './Dock';

const useLatestToast = create(() => ({ message: '', visible: false, serial: 0 }));

export const showToast = (message: string) =>
  useLatestToast.setState(({ serial }) => ({ message, visible: true, serial: serial + 1 }));

export function Toasts() {
  const { message, visible, serial } = useLatestToast();
  useAnnouncement(visible ? message : null);
  return (
    <Snackbar
      key={serial}
      visible={visible}
      duration={Math.max(3000, message.length * 80)}
      onDismiss={() => useLatestToast.setState({ visible: false })}
      wrapperStyle={{
        paddingBottom: useDockClearance() - tokens.space[4],
        alignItems: 'center',
        pointerEvents: 'none',
      }}
      style={{ borderRadius: tokens.radius.md, width: '90%', maxWidth: 400 }}
    >
      {message}
    </Snackbar>
  );
}
