import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

export const { BottomSheetScrollView, BottomSheetTextInput, useBottomSheetInternal } =
  jest.requireActual('@gorhom/bottom-sheet/mock');

export const BottomSheetFooter = View;

interface MockSheetProps extends BottomSheetProps {
  ref?: Ref<{ snapToIndex(): void; forceClose(): void }>;
  children: ReactNode;
}

/** Replaces the sheet of the library's mock, which renders no backdrop, header or footer and never closes. */
export default function BottomSheet({
  ref,
  backdropComponent: Backdrop,
  handleComponent: Handle,
  footerComponent: Footer,
  onClose,
  children,
}: MockSheetProps): React.JSX.Element {
  const zero = useSharedValue(0);
  useImperativeHandle(ref, () => ({ snapToIndex: () => undefined, forceClose: () => onClose?.() }));
  return (
    <>
      {Backdrop && <Backdrop animatedIndex={zero} animatedPosition={zero} />}
      {children}
      {Footer && <Footer animatedFooterPosition={zero} />}
      {Handle && <Handle animatedIndex={zero} animatedPosition={zero} />}
    </>
  );
}
