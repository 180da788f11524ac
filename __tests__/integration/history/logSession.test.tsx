import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../helpers/renderApp';
import { listRecords } from '../../helpers/testRuntime';

describe('logging a session with the native components', () => {
  it('saves once after a double tap on Save', async () => {
    const runtime = await renderApp();
    fireEvent.press(screen.getByRole('button', { name: 'Log' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Pads' }));
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Pads logged');
    expect(await listRecords(runtime, 'session')).toMatchObject([{ type: 'pads' }]);
  });
});
