import { StepButton } from '@resort-taxi/app/driver/step-button.tsx';
import { LanguageProvider } from '@resort-taxi/app/text/language.tsx';
import { Dialog } from '@resort-taxi/app/ui/dialog.tsx';
import { render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

const createDialog = (title) => (
  <LanguageProvider choice="en">
    <Dialog key={title} title={title} onClose={() => {}} />
  </LanguageProvider>
);

test('a dialog that replaces another waits for its dismissal on iOS only', async () => {
  jest.useFakeTimers();
  render(createDialog('Payment'));
  await screen.findByText('Payment');

  screen.rerender(createDialog('Add a card'));

  expect(screen.queryAllByText('Add a card')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Add a card')).toBeOnTheScreen();
});

test('a double tap on a dialog’s button cannot reach the trip step under it', async () => {
  jest.useFakeTimers();
  const endButton = <StepButton label="End trip" />;
  render(
    <>
      {endButton}
      {createDialog('Void street hail')}
    </>,
  );
  await screen.findByRole('button', { name: 'End trip', disabled: false });

  screen.rerender(<>{endButton}</>);

  expect(screen.getByRole('button', { name: 'End trip' })).toBeDisabled();
  expect(await screen.findByRole('button', { name: 'End trip', disabled: false })).toBeEnabled();
});

test('a dialog does not force a phone in landscape into portrait', () => {
  jest.useFakeTimers();
  render(createDialog('Payment'));

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
