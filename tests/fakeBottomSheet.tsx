import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, type PropsWithChildren, type ReactElement, type Ref } from 'react';

export const BottomSheetModalProvider = PortalProvider;

type ModalProps = PropsWithChildren<{ ref: Ref<{ present: () => void }> }>;

/** Renders in the provider's portal, as the library does and its own mock does not. */
export function BottomSheetModal({ ref, children }: ModalProps): ReactElement {
  useImperativeHandle(ref, () => ({ present: () => {} }), []);
  return <Portal>{children}</Portal>;
}
