/** The sheet makes room for the keyboard only when this input has the focus. */
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
