// Something to know, and what to do about it.
import type { ReactNode } from 'react';
import { useAnnounced } from '@/hooks/useAnnounced';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { ActionButton, type Action } from './Buttons';
import { Icon, type IconName } from './Icon';
import { Column, Panel, Row } from './Layout';

interface Props {
  title?: string;
  text?: string;
  icon?: IconName;
  isAlert?: boolean;
  action?: Action | false | null;
  lesserAction?: Action | false | null;
  children?: ReactNode;
}

export function Notice({ title, text, icon, isAlert, action, lesserAction, children }: Props) {
  const styles = useStyles();
  // One with a title stands on its page, and is not the answer to a tap.
  useAnnounced(isAlert && !title && text);
  return (
    <Panel role={isAlert ? 'alert' : undefined} style={[styles.notice, isAlert && styles.alert]}>
      <Row gap="md" align="flex-start">
        <Icon name={icon ?? (isAlert ? 'alert' : 'info')} tone={isAlert ? 'alert' : 'inkQuiet'} />
        <Column fills gap="xs">
          {title ? <AppText kind="rowTitle">{title}</AppText> : null}
          {text ? <AppText>{text}</AppText> : null}
          {children}
        </Column>
      </Row>
      {action && <ActionButton look="outline" {...action} />}
      {lesserAction && <ActionButton look="quiet" {...lesserAction} />}
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { backgroundColor: 'transparent' },
  alert: { borderColor: palette.alert },
}));
