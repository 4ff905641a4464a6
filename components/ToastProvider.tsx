import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabBarClearance } from '../theme/layout';
import { DURATIONS_MS } from '../theme/motion';
import { Toast, type ToastProps } from './Toast';
import { useKeyboardHeight } from './useKeyboardHeight';

type ShowToast = (toast: ToastProps) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time, above the tab bar, a footer or the keyboard. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState<ToastProps & { id: number }>();
  const lastId = useRef(0);

  const showToast = useCallback<ShowToast>(props => {
    lastId.current += 1;
    setToast({ ...props, id: lastId.current });
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeout = setTimeout(() => setToast(undefined), DURATIONS_MS.toast);
    return () => clearTimeout(timeout);
  }, [toast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(undefined);
      toast.action?.onPress();
    },
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          pointerEvents="box-none"
          className="absolute left-5 right-5"
          style={{ bottom: keyboardHeight + getTabBarClearance(insets.bottom) }}
        >
          <Toast key={toast.id} {...toast} action={action} />
        </View>
      )}
    </ToastContext>
  );
}

/** Returns a stable function that shows a toast, replacing the current one. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast was called outside ToastProvider');
  }
  return showToast;
}
