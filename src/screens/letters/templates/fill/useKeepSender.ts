import { useState } from 'react';
import type { Database } from '../../../../db/database';
import { createSender, noteSenderUsed } from '../../../../db/repositories/senders';
import type { SenderDetails } from '../../../../domain/records/sender';
import type { SenderChoice } from '../../senders/useSenderChoice';

/**
 * Whether a form's new sender `details` are stored with its letter. Unless the user says otherwise,
 * those that were typed are, where that overwrites nothing and doubles nobody.
 */
export function useKeepSender(choice: SenderChoice, details: SenderDetails, typed: boolean) {
  const [ticked, setWanted] = useState<boolean>();
  const { sender, senders, resume } = choice;
  const changed = Object.keys(details) as (keyof SenderDetails)[];
  const isHarmless = sender
    ? changed.every(detail => !sender[detail]?.trim())
    : !resume || senders.length === 0;
  const offered = changed.length > 0;
  const wanted = offered && (ticked ?? (typed && isHarmless));

  /** Gives the id of the letter's sender. */
  async function save(database: Database) {
    if (!sender && !wanted) return undefined;
    const senderId = await database.write(async change => {
      const id = sender?.id ?? (await createSender(change, { ...details, name: '' }));
      if (sender && wanted) await change.update('senders', id, details);
      await noteSenderUsed(change, id);
      return id;
    });
    // Should the letter fail to be stored, the next try makes no second sender.
    if (!sender) choice.pick({ senderId });
    return senderId;
  }

  return { offered, wanted, setWanted, save };
}
