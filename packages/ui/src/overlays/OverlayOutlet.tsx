import type { ReactNode } from 'react';
import { dismissQuestion, QuestionSheet } from './questions.tsx';
import { hideToast, ToastArea } from './toast.tsx';
import { createTopmostHook } from './topmost.ts';

const useNewestOutlet = createTopmostHook(() => {
  dismissQuestion();
  hideToast();
});

/**
 * Where questions and toasts appear. The app has one outlet and each open sheet adds its own; only the newest draws,
 * because nothing outside a sheet's window can be shown over it on a phone.
 */
export function OverlayOutlet(): ReactNode {
  const newest = useNewestOutlet();
  return (
    <>
      <ToastArea active={newest} />
      {newest && <QuestionSheet />}
    </>
  );
}
