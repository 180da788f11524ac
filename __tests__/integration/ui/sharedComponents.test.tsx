import { fireEvent, render, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Appearance, Keyboard, StyleSheet } from 'react-native';
import { TextField } from '@/components/ui/fields/TextField';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE } from '@/constants/layout';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { renderApp } from '../../helpers/renderApp';

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openSessionForm(typeName) {
  await pressControl('button', 'Log');
  await pressControl('button', typeName);
}

/** Returns `bottom` of the nearest ancestor of `element` that sets it. */
function getBottomOffset(element) {
  return StyleSheet.flatten(element.props.style)?.bottom ?? getBottomOffset(element.parent);
}

describe('AppText', () => {
  it('has no fixed lineHeight with adjustsFontSizeToFit', () => {
    render(<AppText adjustsFontSizeToFit>Timer</AppText>);

    expect(StyleSheet.flatten(screen.getByText('Timer').props.style).lineHeight).toBeUndefined();
  });
});

describe('multiline TextField', () => {
  it.each([
    [undefined, false],
    [120, true],
  ])('with maxHeight %s has scrollEnabled %s', (maxHeight, expected) => {
    render(<TextField label="Notes" multiline style={{ maxHeight }} />);

    expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', expected);
  });
});

describe('DateField on iOS', () => {
  it('takes the date that the picker opens on when it is empty', async () => {
    await renderApp();
    await pressControl('tab', 'History');
    await pressControl('button', 'Filters');

    await pressControl('button', /^From, .*Choose/);

    expect(await screen.findByRole('button', { name: /^From, .*Today/ })).toBeOnTheScreen();
  });
});

describe('FormScreen', () => {
  it('dismisses the keyboard before it asks about unsaved input', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderApp();
    await openSessionForm('Pads');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Sharp jab');

    await pressControl('button', 'Close');

    expect(dismiss).toHaveBeenCalled();
  });
});

describe('toast', () => {
  it('moves above the Start button on the Timer tab', async () => {
    await renderApp();
    await openSessionForm('Pads');
    await pressControl('button', 'Save');
    const message = await screen.findByText('Pads logged');
    const offsetOnToday = getBottomOffset(message);

    fireEvent.press(screen.getByRole('tab', { name: 'Timer' }));

    expect(getBottomOffset(message)).toBeGreaterThan(offsetOnToday + SIZE.largeButton);
  });
});

describe('theme', () => {
  it('applies the preference to native dialogs', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp();
    await pressControl('button', 'Settings');

    await pressControl('radio', 'Dark');

    await screen.findByRole('radio', { name: 'Dark', checked: true });
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('sets a light status bar on a dark screen outside the navigator', () => {
    render(
      <ThemeContext value={DARK_THEME}>
        <MessageScreen />
      </ThemeContext>,
    );

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });
});
