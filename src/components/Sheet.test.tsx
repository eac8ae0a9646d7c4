import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showConfirmDialog } from '../utils/dialog';
import { showSuccessToast } from '../utils/toast';
import { DialogHost } from './DialogHost';
import { ScreenVisibilityContext } from './ModalWindow';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function Subject({ isOpen, onClose = () => {} }: { isOpen: boolean; onClose?: () => void }) {
  return (
    <>
      <DialogHost />
      <ToastHost />
      {isOpen && (
        <Sheet isVisible title="Change status" onClose={onClose}>
          {null}
        </Sheet>
      )}
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Android back calls onClose', () => {
  const onClose = jest.fn();
  render(<Subject isOpen onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog renders inside the open sheet', () => {
  render(<Subject isOpen />);
  const sheet = screen.UNSAFE_getByType(Modal);

  act(() => void showConfirmDialog({ title: 'Cancel order?', confirmLabel: 'Yes' }));

  expect(within(sheet).getByText('Cancel order?')).toBeOnTheScreen();
});

test('Android back closes only the dialog above the sheet', () => {
  const onClose = jest.fn();
  render(<Subject isOpen onClose={onClose} />);
  act(() => void showConfirmDialog({ title: 'Cancel order?', confirmLabel: 'Yes' }));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Cancel order?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('the sheet of a hidden screen is not shown', () => {
  render(
    <ScreenVisibilityContext value={false}>
      <Subject isOpen />
    </ScreenVisibilityContext>,
  );

  expect(screen.queryByText('Change status')).toBeNull();
});

test('a toast stays visible after the sheet unmounts', () => {
  render(<Subject isOpen />);
  act(() => showSuccessToast('Status changed'));

  screen.rerender(<Subject isOpen={false} />);

  expect(screen.getByText('Status changed')).toBeOnTheScreen();
});
