import { useState } from 'react';
import type { EditorCommand } from '../../../bridge/contracts/editorContract';

export type CommandSheetProps = {
  /** Called once the sheet has gone, when the text can take the focus back. */
  onDone: (command: EditorCommand) => void;
};

/** A sheet that is shown while it is mounted, and ends with one command. */
export function useCommandSheet({ onDone }: CommandSheetProps) {
  const [command, finish] = useState<EditorCommand>();
  const overlay = {
    visible: !command,
    onClose: () => finish({ name: 'focus' }),
    onGone: () => command && onDone(command),
  };
  return { overlay, finish };
}
