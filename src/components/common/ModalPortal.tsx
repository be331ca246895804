import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';

import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from './layoutStyles';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Renders modals above `children`, and hides `children` from TalkBack, which ignores `accessibilityViewIsModal`. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const { paper } = useTheme();
  const [modalCount, setModalCount] = useState(0);
  const importance = modalCount > 0 ? 'no-hide-descendants' : 'auto';

  return (
    <SetModalCountContext value={setModalCount}>
      <PaperProvider theme={paper}>
        <View
          collapsable={false}
          importantForAccessibility={Platform.select({ android: importance })}
          style={layoutStyles.fill}
        >
          {children}
        </View>
      </PaperProvider>
    </SetModalCountContext>
  );
}

interface ModalPortalProps {
  /** False while the modal animates out. */
  isOpen?: boolean;
  children: ReactNode;
}

/** Renders `children` in the `ModalHost`, above every earlier modal. */
export function ModalPortal({ isOpen = true, children }: ModalPortalProps): ReactElement {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    if (!isOpen) return;
    setModalCount((modalCount) => modalCount + 1);
    return () => setModalCount((modalCount) => modalCount - 1);
  }, [isOpen, setModalCount]);

  return <Portal>{children}</Portal>;
}
