import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ModalDialog } from './ModalDialog';
import type { Permission } from '../browser/permissions';

interface PermissionPromptProps {
  permission: Permission;
  question: string;
}

export function PermissionPrompt({
  permission,
  question,
}: PermissionPromptProps): ReactElement | null {
  const { answerPrompt } = useStore(permission.store);
  if (answerPrompt === null) return null;

  return (
    <ModalDialog label={question} variant="prompt" onCancel={() => answerPrompt(false)}>
      <p>{question}</p>
      <button onClick={() => answerPrompt(true)}>Allow</button>
      <button onClick={() => answerPrompt(false)}>Don’t allow</button>
    </ModalDialog>
  );
}
