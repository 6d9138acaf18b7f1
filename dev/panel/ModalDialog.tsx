import { useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';

interface ModalDialogProps {
  label: string;
  variant: 'prompt' | 'fullscreen';
  /** Called for the Escape key. */
  onCancel: () => void;
}

export function ModalDialog(props: PropsWithChildren<ModalDialogProps>): ReactElement {
  const { label, variant, onCancel, children } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog ref={dialogRef} className={variant} aria-label={label} onCancel={onCancel}>
      {children}
    </dialog>
  );
}
