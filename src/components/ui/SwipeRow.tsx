// A row that opens on a tap, and slides left to uncover one destructive action.
import { useRef, useState, type ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import type { Action } from './Buttons';
import { Column } from './Layout';
import { Tappable } from './Tappable';

interface Props {
  onPress: () => void;
  action: Action;
  children: ReactNode;
}

export function SwipeRow({ onPress, action, children }: Props) {
  const styles = useStyles();
  const [isUncovered, setUncovered] = useState(false);
  // A browser ends a drag with a click, which must not open the row.
  const wasDragged = useRef(false);
  const uncover = (isOpen: boolean) => {
    wasDragged.current = isOpen;
    setUncovered(isOpen);
  };

  const behind = () => (
    <Column style={styles.behind}>
      {isUncovered && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText kind="tag" tone="page" centred>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Column>
  );
  return (
    <Swipeable
      renderRightActions={behind}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => uncover(true)}
      onSwipeableClose={() => uncover(false)}
    >
      <Column style={styles.cover}>
        <Tappable onPress={() => !wasDragged.current && onPress()}>{children}</Tappable>
      </Column>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { backgroundColor: palette.page },
  behind: { width: 96, justifyContent: 'center', paddingLeft: space.md },
  action: { justifyContent: 'center', borderRadius: corner.medium, backgroundColor: palette.alert },
}));
