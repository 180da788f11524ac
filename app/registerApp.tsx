import { registerRootComponent } from 'expo';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import { AppRuntimeContext } from '@/hooks/runtime/useRuntime';
import { startAppRuntime } from '@/lib/stores/appRuntime';
import type { Services } from '@/types/services/services';
import { App } from './App';

/** Starts the stores before any screen mounts, so that a background launch can record. */
export function registerApp(
  createServices: () => Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const runtime = startAppRuntime(createServices());
  registerRootComponent(() => (
    <AppRuntimeContext value={runtime}>
      <Wrapper>
        <App />
      </Wrapper>
    </AppRuntimeContext>
  ));
}
