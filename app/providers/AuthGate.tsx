import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LoadingIndicator } from '@/components/ui/feedback/QueryView';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { AccountContext } from '@/hooks/account/useAccount';
import { useAppRuntime, UserRuntimeContext } from '@/hooks/runtime/useRuntime';
import { SignInScreen } from '../auth/SignInScreen';
import { FailureScreen } from './ErrorBoundary';
import { ProfileGate } from './ProfileGate';
import { QueryProvider } from './QueryProvider';

/** Shows Sign-in, or the app of the signed-in user. */
export function AuthGate(): ReactElement {
  const { authStore, userStore } = useAppRuntime();
  const account = useStore(authStore, (status) => status.session?.user);
  const { runtime, hasOpenFailed, updateRuntime } = useStore(userStore);

  if (!account) return <SignInScreen />;
  if (hasOpenFailed) return <FailureScreen onRetry={updateRuntime} />;
  if (runtime?.userId !== account.id)
    return (
      <MessageScreen>
        <LoadingIndicator />
      </MessageScreen>
    );
  return (
    <UserRuntimeContext key={account.id} value={runtime}>
      <AccountContext value={account}>
        <QueryProvider>
          <ProfileGate />
        </QueryProvider>
      </AccountContext>
    </UserRuntimeContext>
  );
}
