import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { dismissQuestion, QuestionSheet } from './questions.tsx';
import { hideToast, ToastArea } from './toast.tsx';

const useOutlets = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where questions and toasts appear. The app has one outlet and each open sheet adds its own; only the newest draws,
 * because nothing outside a sheet's window can be shown over it on a phone.
 */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const onTop = useOutlets(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      if (useOutlets.getState().ids.length > 0) return;
      dismissQuestion();
      hideToast();
    };
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <ToastArea />
      <QuestionSheet />
    </>
  );
}
