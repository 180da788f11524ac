import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getText } from '@/i18n/getText';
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

  it('clears the error summary when another type hides the invalid field', async () => {
    await renderApp();
    fireEvent.press(screen.getByRole('button', { name: 'Log' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Roadwork' }));
    fireEvent.changeText(await screen.findByLabelText(getText('history.form.distance')), '0');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    const summary = await screen.findByText(getText('common.validation.summary'));

    fireEvent.press(screen.getByRole('radio', { name: 'Pads' }));

    await waitFor(() => expect(summary).not.toBeOnTheScreen());
  });
});
