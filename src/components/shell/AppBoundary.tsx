// Catches what throws outside any one screen. The router's own boundary would take the root
// layout down with it, and so stop syncing.
import { Component, type ContextType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '@/hooks/useClient';
import { useSignOut } from '@/hooks/useSignOut';
import { ServicesContext } from '@/services/services';
import { ActionButton } from '../ui/Buttons';
import { CrashPage } from './CrashPage';

/** Signing out clears the cache and keeps the queue, so it gets past records that cannot be drawn. */
function BrokenApp({ retry }: { retry: () => void }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  return (
    <CrashPage
      text={isSignedIn ? t('crash.appSignedIn') : t('crash.app')}
      footer={
        <>
          <ActionButton label={t('common.retry')} onPress={retry} />
          {isSignedIn && (
            <ActionButton
              look="quiet"
              label={t('settings.signOut')}
              onPress={async () => (await signOut()) && retry()}
            />
          )}
        </>
      }
    />
  );
}

export class AppBoundary extends Component<{ children: ReactNode }> {
  static override contextType = ServicesContext;
  static getDerivedStateFromError = () => ({ isBroken: true });
  override state = { isBroken: false };

  override componentDidCatch(error: unknown) {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.reportError?.(error, { caughtBy: 'boundary', isFatal: true });
  }

  override render() {
    if (!this.state.isBroken) return this.props.children;
    return <BrokenApp retry={() => this.setState({ isBroken: false })} />;
  }
}
