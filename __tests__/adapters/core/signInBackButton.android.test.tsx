import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { CodeForm } from '@/components/auth/CodeForm';
import { AppRuntimeContext } from '@/hooks/runtime/useRuntime';
import { startAppRuntime } from '@/lib/stores/appRuntime';
import { createTestFakes } from '../../helpers/testFakes';

describe('Android back button on the sign-in code form', () => {
  it('returns to the e-mail form instead of closing the app', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onChangeEmail = jest.fn();
    render(
      <AppRuntimeContext value={startAppRuntime(createTestFakes())}>
        <CodeForm email="alex@example.com" onChangeEmail={onChangeEmail} />
      </AppRuntimeContext>,
    );

    const isHandled = addEventListener.mock.lastCall[1]();

    expect(isHandled).toBe(true);
    expect(onChangeEmail).toHaveBeenCalledTimes(1);
  });
});
