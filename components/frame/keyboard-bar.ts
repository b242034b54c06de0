import { createContext, type Dispatch, type ReactElement, type SetStateAction } from 'react';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';

/** Its keys, padding and border. */
export const KEYBOARD_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACE.xs + 1;

/** Sets what the `Frame` shows just above the keyboard. */
export const SetKeyboardBar = createContext<Dispatch<SetStateAction<ReactElement | undefined>>>(() => {});
