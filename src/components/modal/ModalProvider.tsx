import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmationOptions } from './ConfirmDialog';
import { SheetProvider } from './SheetProvider';
import { ToastHost } from './Toast';

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;
type ConfirmationRequest = {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Hosts sheets, the confirm dialog and toasts. Mount it inside the navigation container. */
export function ModalProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetProvider>{children}</SheetProvider>
      {request && <ConfirmDialog {...request.options} onResult={resolveRequest} />}
      <ToastHost />
    </ConfirmationContext>
  );
}

/** Returns a function that opens the dialog and resolves to true if the user confirms. */
export function useConfirmDialog(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmDialog requires a ModalProvider ancestor.');
  return requestConfirmation;
}
