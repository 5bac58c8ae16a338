import { useRef, useState } from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

export interface LeaveGuard {
  readonly asking: boolean;
  /** True while the screen slides away, when Save must not act again. */
  readonly left: boolean;
  discard(): void;
  keepEditing(): void;
  /** Goes back without asking, after a save or a delete. */
  leave(): void;
}

/** Holds back every way out of a form with unsaved input. See DiscardSheet. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const leaving = useRef(false);
  const [left, setLeft] = useState(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    asking: held !== null,
    left,
    discard() {
      setHeld(null);
      if (held) {
        navigation.dispatch(held);
      }
    },
    keepEditing: () => setHeld(null),
    leave() {
      if (!leaving.current) {
        leaving.current = true;
        setLeft(true);
        navigation.goBack();
      }
    },
  };
}
