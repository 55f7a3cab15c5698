import { LanguageProvider } from '@resort-taxi/app/text/language.tsx';
import { Dialog } from '@resort-taxi/app/ui/dialog.tsx';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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
