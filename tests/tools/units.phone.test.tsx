import { fireEvent, screen } from 'expo-router/testing-library';

import { openApp, settle } from '../native/open-app';

jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet/mock');
  const BottomSheetTextInput = (props) => <library.BottomSheetTextInput {...props} testID="moves the sheet" />;
  return { __esModule: true, ...library, BottomSheetTextInput };
});

async function tap(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test('the search is typed into the input for which the sheet avoids the keyboard', async () => {
  await openApp('/tools/units');
  await tap('button', 'To: Mile');
  await fireEvent.changeText(screen.getByTestId('moves the sheet'), 'feet');
  await tap('radio', /Foot/);
  expect(screen.getByRole('button', { name: 'To: Foot' })).toBeVisible();
});

test('the keys above the number pad type at the cursor, and at the end after ±', async () => {
  await openApp('/tools/units');
  await tap('radio', 'Temperature');
  const field = screen.getByLabelText('Value');
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, '802');
  await fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
  await tap('button', 'Type a fraction bar');
  await tap('button', 'Change sign: Value');
  expect(screen.getByTestId('figure')).toHaveTextContent('−40');
  await tap('button', 'Type plus');
  expect(field).toHaveDisplayValue('−80/2+');
});
